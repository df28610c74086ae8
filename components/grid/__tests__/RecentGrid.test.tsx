import { render, screen } from '@testing-library/react-native';

import { Entrance } from '@/components/ui/Entrance';
import { AppStoreContext } from '@/hooks/useAppStore';
import { listGridCells, listGridLevels } from '@/test/acceptance/screenQueries';
import { buildCompletedSession, buildGoal } from '@/test/support/builders';
import { configureDeviceTests, launchOnboardedDevice } from '@/test/support/testDevice';

import { getCellSize } from '../cellGeometry';
import { RecentGrid } from '../RecentGrid';

configureDeviceTests();

async function renderGrid(props: Partial<Parameters<typeof RecentGrid>[0]> = {}) {
  const device = await launchOnboardedDevice({
    goals: [buildGoal({ createdAt: '2027-02-06T15:00:00.000Z' })],
    sessions: [buildCompletedSession('2027-02-07 08:00', 120), buildCompletedSession('2027-02-09 08:00', 15)],
  });
  render(
    <AppStoreContext value={device.process.store}>
      <RecentGrid cellSize={20} {...props} />
    </AppStoreContext>,
  );
}

it('draws each date of the last 12 weeks at its level', async () => {
  await renderGrid();

  expect(listGridLevels(screen.root)).toEqual([...Array(77).fill(0), 4, 0, 1, 0]);
});

it('draws the dates before the first day of use fainter than missed dates', async () => {
  await renderGrid();

  const faintFlags = listGridCells(screen.root).map((cell) => cell.isFaint);
  expect(faintFlags).toEqual([...Array(76).fill(true), ...Array(5).fill(false)]);
});

it('animates only the cell of highlightedDate', async () => {
  await renderGrid({ highlightedDate: '2027-02-09' });

  expect(listGridLevels(screen.UNSAFE_getByType(Entrance))).toEqual([1]);
});

it('draws the cell of highlightedDate once, at its usual position', async () => {
  await renderGrid();
  const expectedCells = listGridCells(screen.root);

  await renderGrid({ highlightedDate: '2027-02-09' });

  expect(listGridCells(screen.root)).toEqual(expectedCells);
});

it('separates the cells by gap', async () => {
  await renderGrid({ gap: 3 });

  expect(listGridCells(screen.root)[1]?.y).toBe(23);
});

it('fills the width that getCellSize received', async () => {
  await renderGrid({ cellSize: getCellSize(237, 12, 3), gap: 3 });

  expect(screen.root).toHaveStyle({ width: 237 });
});
