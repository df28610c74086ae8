import { screen } from '@testing-library/react-native';

import { CHARACTER_SCRIPTS } from '@/locales/characters';
import { buildCompletedSession, buildGoal } from '@/test/support/builders';

import { configureAppTests, launchOnboardedApp, launchWithRunningTimer, resumeApp } from './renderedApp';
import { getButton, getCharacterLine, getHeading } from './screenQueries';
import { openTab, pressButton } from './userActions';

configureAppTests();

const TITLE = '{{count}} <b>&</b> $t(x) $& {{title}}';
const goals = [buildGoal({ title: TITLE })];

describe('a title with template syntax is shown as typed', () => {
  it('on Home', async () => {
    await launchOnboardedApp({ goals });

    expect(getButton(`Active goal: ${TITLE}`)).toHaveTextContent(TITLE);
  });

  it('in the setup sheet', async () => {
    await launchOnboardedApp({ goals });

    await pressButton('Start now');

    expect(screen.getByRole('radio', { name: TITLE })).toHaveTextContent(TITLE);
  });

  it("in Stats, for the day's session, the week's legend and the goal's total", async () => {
    await launchOnboardedApp({ goals, sessions: [buildCompletedSession('2027-02-10 08:00')] });

    await openTab('Stats');

    expect(screen.getAllByText(TITLE)).toHaveLength(3);
  });

  describe('in Goals', () => {
    beforeEach(async () => {
      await launchOnboardedApp({ goals });
      await openTab('Goals');
    });

    it('in the row', () => {
      expect(
        screen.getByRole('radio', { name: `${TITLE}, Not started yet · added 40 days ago` }),
      ).toBeVisible();
    });

    it('in the options sheet', async () => {
      await pressButton(`Options for ${TITLE}`);

      expect(getHeading(TITLE)).toBeOnTheScreen();
    });

    it('in the delete dialog', async () => {
      await pressButton(`Options for ${TITLE}`);

      await pressButton('Delete');

      expect(getHeading(`Delete “${TITLE}”?`)).toBeVisible();
    });
  });

  describe('in the headings and character lines', () => {
    const { moments } = CHARACTER_SCRIPTS.default;
    // Leaves each moment one line, which names the goal.
    const goalLines = Object.keys(moments).map((moment) => [moment, [`${moment} {{goal}}`]]);

    beforeEach(() => Object.assign(CHARACTER_SCRIPTS.default, { moments: Object.fromEntries(goalLines) }));
    afterEach(() => Object.assign(CHARACTER_SCRIPTS.default, { moments }));

    it('of the timer', async () => {
      await launchWithRunningTimer({ goals });

      expect(getHeading(TITLE)).toBeVisible();
      expect(getCharacterLine()).toBe(`running ${TITLE}`);
    });

    it('of the Give up dialog', async () => {
      await launchWithRunningTimer({ goals });

      await pressButton('Give up');

      expect(screen.getByText(`giveUp ${TITLE}`)).toBeVisible();
    });

    it('of the completion screen', async () => {
      await resumeApp(await launchWithRunningTimer({ goals }), '2027-02-10 10:30');

      expect(screen.getByText(`${TITLE} · 25 min today`)).toBeVisible();
      expect(screen.getByText(`firstCompletion ${TITLE}`)).toBeVisible();
    });

    it('of Home after a session', async () => {
      await resumeApp(await launchWithRunningTimer({ goals }), '2027-02-10 10:30');

      await pressButton('Continue');

      expect(screen.getByText(`todayDone ${TITLE}`)).toBeVisible();
    });
  });
});
