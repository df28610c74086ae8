import { fireEvent, screen } from '@testing-library/react-native';
import { Image } from 'expo-image';
import { Linking, Text } from 'react-native';

import { storeScenario } from '@/dev/scenarios/storeScenario';
import { SERVICE_TIMEOUT_MS } from '@/services/timeouts';
import { buildAbandonedSession, buildGoal, buildStreakSessions } from '@/test/support/builders';
import { takeLoggedErrors, TestDevice } from '@/test/support/testDevice';

import { advanceTime, configureAppTests, launchApp } from './renderedApp';
import { getButton, getHeading, listAnnouncements, listMomentLines, queryButton } from './screenQueries';
import { displayImages, exportCard } from './shareActions';
import { launchAtStats } from './statsActions';
import { chooseOption, openTab, pressButton } from './userActions';

configureAppTests();

const listCards = () => screen.getAllByTestId('share-card', { hidden: true });
const listLines = () =>
  screen.getAllByTestId('card-line', { hidden: true }).map((text) => text.props.children);

async function launchAtShare(options?) {
  const device = await launchAtStats(options);
  await pressButton('Share card');
  return device.services.cardExporter;
}

describe.each(['Progress', 'Weekly review'])('the %s card', (kind) => {
  let cardExporter;

  beforeEach(async () => {
    cardExporter = await launchAtShare({ sessions: buildStreakSessions('2027-02-09', 5) });
    await chooseOption(kind);
  });

  it('has the Ahem mark and no goal title', () => {
    expect(listCards()[0]).toHaveTextContent(/Ahem/);
    expect(listCards()[0]).not.toHaveTextContent(/Study for exam/);
  });

  it('ignores the system text size', () => {
    expect(
      listCards()[0]
        .findAllByType(Text)
        .filter((text) => text.props.allowFontScaling !== false),
    ).toHaveLength(0);
  });

  it("is captured with the preview's line", async () => {
    const [previewLine] = listLines();

    await pressButton('Share');

    expect(listLines()).toEqual([previewLine, previewLine]);
  });

  it('is captured only after its last image, whichever that is', async () => {
    const imageCount = listCards()[0].findAllByType(Image).length;

    for (let lastIndex = 0; lastIndex < imageCount; lastIndex += 1) {
      await pressButton('Share');
      const images = listCards()[0].findAllByType(Image);
      await displayImages(images.filter((_, index) => index !== lastIndex));
      expect(cardExporter.sharedUris).toHaveLength(lastIndex);
      await displayImages([images[lastIndex]]);
    }

    expect(cardExporter.sharedUris).toHaveLength(imageCount);
  });

  it('unmounts the full-size copy after the capture', async () => {
    await exportCard('Share');

    expect(listCards()).toHaveLength(1);
  });
});

it('reports a capture whose images never load', async () => {
  await launchAtShare();
  await pressButton('Share');

  await advanceTime(SERVICE_TIMEOUT_MS);

  expect(screen.getByRole('alert', { name: /^Ahem couldn’t create the image/ })).toBeVisible();
  expect(takeLoggedErrors()).toEqual(['Capturing the card failed']);
});

it('does not count a single focused day in its line', async () => {
  await launchAtShare();

  expect(listMomentLines('emptyCard')).toContain(listLines()[0]);
});

it('counts two focused days in its line', async () => {
  await launchAtShare({ sessions: buildStreakSessions('2027-02-09', 2) });

  expect(listLines()[0]).toMatch(/\b2\b/);
});

describe('the weekly review', () => {
  it('opens from Stats on the last finished week, with its figures', async () => {
    const device = new TestDevice();
    await storeScenario(device.services.storage, {
      goals: [buildGoal()],
      sessions: [buildAbandonedSession('2027-01-31 09:00'), ...buildStreakSessions('2027-02-09', 6)],
      commitments: {
        pending: null,
        outcomes: [true, false].map((isKept) => ({
          date: '2027-02-04',
          dueAt: '2027-02-04T13:00:00.000Z',
          isKept,
        })),
      },
    });
    await launchApp(device);
    await openTab('Stats');

    await pressButton('Your weekly review is ready.');

    expect(listCards()[0]).toHaveAccessibleName(
      'Weekly review, Jan 31 – Feb 6: 1 h 15 min focused, 1 of 2 promises kept, 1 given up',
    );
  });

  it('leaves out the figures that an earlier week lacks', async () => {
    await launchAtShare();
    await chooseOption('Weekly review');

    await pressButton('Previous week');

    expect(listCards()[0]).toHaveAccessibleName('Weekly review, Jan 24 – Jan 30: 0 min focused');
  });

  it("has the line of the week's verdict", async () => {
    await launchAtShare({ sessions: buildStreakSessions('2027-02-06', 7) });

    await chooseOption('Weekly review');

    expect(listMomentLines('fullWeek')).toContain(listLines()[0]);
  });

  it('does not step into the current week', async () => {
    await launchAtShare();

    await chooseOption('Weekly review');

    expect(getButton('Next week')).toBeDisabled();
  });

  it('says when it arrives during the first week, with nothing to share', async () => {
    await launchAtShare({ localTime: '2027-01-02 10:00' });

    await chooseOption('Weekly review');

    expect(screen.getByText(/^Your first review arrives on Sun, Jan 3/)).toBeVisible();
    expect(queryButton('Share')).toBeNull();
  });
});

it('says nothing when the share sheet closes, which is how a cancel is reported', async () => {
  await launchAtShare();

  await exportCard('Share');

  expect(screen.queryByRole('alert')).toBeNull();
  expect(getHeading('Your card')).toBeVisible();
});

it('opens one share sheet on a double tap', async () => {
  const cardExporter = await launchAtShare();
  const shareButton = getButton('Share');

  fireEvent.press(shareButton);
  fireEvent.press(shareButton);
  await displayImages();

  expect(cardExporter.sharedUris).toHaveLength(1);
});

it('confirms and announces a saved image', async () => {
  const cardExporter = await launchAtShare();

  await exportCard('Save image');

  expect(cardExporter.savedUris).toHaveLength(1);
  expect(screen.getByRole('alert', { name: 'Saved to your photos.' })).toBeVisible();
  expect(listAnnouncements()).toEqual(['Saved to your photos.']);
});

it('leads to the system settings when the photo permission is denied', async () => {
  const cardExporter = await launchAtShare();
  cardExporter.isPhotoPermissionDenied = true;

  await exportCard('Save image');
  await pressButton('Open Settings');

  expect(screen.getByRole('alert', { name: /^Ahem isn’t allowed to add photos/ })).toBeVisible();
  expect(Linking.openSettings).toHaveBeenCalledTimes(1);
});

it.each([
  { failure: 'shouldFailCapture', button: 'Share', message: /^Ahem couldn’t create the image/ },
  { failure: 'shouldFailExport', button: 'Share', message: /^The share sheet didn’t open/ },
  { failure: 'shouldFailExport', button: 'Save image', message: /^Ahem couldn’t save the image/ },
] as const)('explains a failure of $button with $failure', async ({ failure, button, message }) => {
  const cardExporter = await launchAtShare();
  cardExporter[failure] = true;

  await exportCard(button);

  expect(screen.getByRole('alert', { name: message })).toBeVisible();
  expect(takeLoggedErrors()).toHaveLength(1);
});
