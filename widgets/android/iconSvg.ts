// Android widgets cannot render React Native components, so their two icons are SVG strings.

function buildIconSvg(pathData: string, color: string): string {
  return `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 24 24"><path fill="${color}" fill-rule="evenodd" d="${pathData}"/></svg>`;
}

export function buildFlameSvg(color: string): string {
  return buildIconSvg(
    'M12.4 1.5c3.3 2.6 7.8 7 7.8 12.6a8.2 8.2 0 0 1-16.4 0c0-2.8 1.2-5.4 3.1-7.7l2.6 2.5z' +
      'M12 12.6c-1.7 1.4-3 3-3 4.7a3 3 0 0 0 6 0c0-1.7-1.3-3.3-3-4.7z',
    color,
  );
}

export function buildCheckSvg(color: string): string {
  return buildIconSvg(
    'M12 1.5a10.5 10.5 0 0 0 0 21 10.5 10.5 0 0 0 0-21zM16.2 7.8l1.8 1.8-7.4 7.4L6 12.4l1.8-1.8 2.8 2.8z',
    color,
  );
}
