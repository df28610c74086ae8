import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';

import { RemoteAdBanner } from '@/components/ad/RemoteAdBanner';
import { type AdResult, fetchAd } from '@/services/ads/fetchAd';
import { launchOnboardedDevice } from '@/test/support/testDevice';
import { AD_HEIGHT } from '@/theme/layout';

import { configureAppTests, launchApp, launchOnboardedApp, resumeApp } from './renderedApp';
import { pressButton, pressControl } from './userActions';

jest.mock('@/services/ads/fetchAd');

configureAppTests();

const AD_URL = 'https://ads.example/banner.json';
const AD = {
  imageUrl: 'https://ads.example/tea.png',
  targetUrl: 'https://tea.example/',
  altText: 'Green tea',
};

const AdBanner = (props) => <RemoteAdBanner {...props} adUrl={AD_URL} />;

async function launchWithAd(result: AdResult = { status: 'loaded', ad: AD }) {
  jest.mocked(fetchAd).mockResolvedValue(result);
  return launchOnboardedApp({}, { AdBanner });
}

const queryImage = () => screen.queryByTestId('ad-image', { hidden: true });
const queryLabel = () => screen.queryByText('Ad', { hidden: true });

it('stays hidden until the image has loaded', async () => {
  await launchWithAd();

  expect(queryImage()).toHaveProp('source', { uri: AD.imageUrl });
  expect(screen.queryByRole('link')).toBeNull();
  expect(queryLabel()).toBeNull();
});

it('shows the loaded banner with the label "Ad", from one request', async () => {
  await launchWithAd();

  fireEvent(queryImage()!, 'load');

  expect(screen.getByRole('link', { name: 'Green tea' })).toBeVisible();
  expect(queryLabel()).toBeVisible();
  expect(jest.mocked(fetchAd).mock.calls).toEqual([[AD_URL]]);
});

it('takes no space while it loads', async () => {
  await launchWithAd();

  expect(screen.getByTestId('ad-slot', { hidden: true })).toHaveStyle({ position: 'absolute', height: 0 });
});

it('fits an image of any proportions into a slot of fixed height', async () => {
  await launchWithAd();

  fireEvent(queryImage()!, 'load', { nativeEvent: { source: { width: 40, height: 900 } } });

  expect(screen.getByTestId('ad-slot')).toHaveStyle({ height: AD_HEIGHT });
  expect(queryImage()).toHaveStyle({ height: AD_HEIGHT });
  expect(queryImage()).toHaveProp('resizeMode', 'contain');
});

it('opens the target on a tap', async () => {
  jest.mocked(Linking.openURL).mockResolvedValue(true);
  await launchWithAd();
  fireEvent(queryImage()!, 'load');

  await pressControl(screen.getByRole('link', { name: 'Green tea' }));

  expect(Linking.openURL).toHaveBeenCalledWith(AD.targetUrl);
});

it('collapses when the image is broken', async () => {
  await launchWithAd();

  fireEvent(queryImage()!, 'error');

  expect(queryImage()).toBeNull();
  expect(queryLabel()).toBeNull();
});

it('collapses when the request fails', async () => {
  await launchWithAd({ status: 'failed', reason: 'network' });

  expect(queryImage()).toBeNull();
  expect(queryLabel()).toBeNull();
});

it('requests the banner again on the resume after a failure', async () => {
  const device = await launchWithAd({ status: 'failed', reason: 'network' });
  jest.mocked(fetchAd).mockResolvedValue({ status: 'loaded', ad: AD });

  await resumeApp(device, '2027-02-10 11:00');

  expect(queryImage()).toBeOnTheScreen();
});

describe('after a launch into a session', () => {
  async function launchIntoSession() {
    jest.mocked(fetchAd).mockResolvedValue({ status: 'loaded', ad: AD });
    const device = await launchOnboardedDevice();
    await device.startTimer(25);
    await device.kill();
    return launchApp(device, { AdBanner });
  }

  it('requests no banner for the hidden Home', async () => {
    await launchIntoSession();

    expect(fetchAd).not.toHaveBeenCalled();
  });

  it('requests the banner when Home appears', async () => {
    await resumeApp(await launchIntoSession(), '2027-02-10 10:30');

    await pressButton('Continue');

    expect(jest.mocked(fetchAd).mock.calls).toEqual([[AD_URL]]);
  });
});
