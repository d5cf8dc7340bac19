import { createChannel, createRecordingOfEvent, createTag } from '@test/standInServer';
import {
  createGuideEvent,
  findCell,
  findGrid,
  GUIDE_CHANNEL,
  openGuide,
  returnToAppAt,
  scrollToHour,
} from '@test/support/guideSteps';
import { openTab, press, resizeWindow, TABLET_WINDOW } from '@test/support/renderApp';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { minutesInDay } from 'date-fns/constants';
import { Dimensions, ScrollView } from 'react-native';

import { settingsChanged } from '@/store/settings/slice';

const SPORT_TAG = createTag({ name: 'Sport' });
const SPORT_CHANNEL = createChannel({ name: 'Arena', number: 2, tagUuids: [SPORT_TAG.uuid] });
const RUNNING_EVENT = createGuideEvent('Harbour Street', 0, 60);
const NEXT_EVENT = { ...createGuideEvent('Quiz Hour', 60, 120), description: 'Two teams compete.' };
const DATA = {
  channels: [GUIDE_CHANNEL, SPORT_CHANNEL],
  tags: [SPORT_TAG],
  events: [
    RUNNING_EVENT,
    NEXT_EVENT,
    createGuideEvent('Evening Film', 300, 420),
    createGuideEvent('Night Music', 600, 720),
    createGuideEvent('Tuesday Matinee', minutesInDay, minutesInDay + 90),
    createGuideEvent('Cup Final', 0, 180, SPORT_CHANNEL),
  ],
};

async function openLoadedGuide(window?: typeof TABLET_WINDOW) {
  const result = await openGuide({ data: DATA }, window);
  await findCell('Harbour Street');
  return result;
}

function getChip(name: string) {
  return screen.getByRole('button', { name });
}

function performAction(element: Parameters<typeof fireEvent>[0], actionName: string) {
  fireEvent(element, 'accessibilityAction', { nativeEvent: { actionName } });
}

describe('cells', () => {
  it('opens Event detail on a phone', async () => {
    await openLoadedGuide();

    fireEvent.press(await findCell('Quiz Hour'));

    expect(await screen.findByText('Two teams compete.')).toBeOnTheScreen();
  });

  it('opens the Play sheet on a long press while the event is running', async () => {
    await openLoadedGuide();

    fireEvent(await findCell('Harbour Street'), 'longPress');

    expect(await screen.findByRole('button', { name: 'Open in VLC' })).toBeOnTheScreen();
  });

  it('marks a scheduled event', async () => {
    await openGuide({ data: { ...DATA, recordings: [createRecordingOfEvent(NEXT_EVENT)] } });

    expect(
      await findCell('Quiz Hour, 15:00 – 16:00, Aurora One, Today, Scheduled'),
    ).toBeOnTheScreen();
  });

  it('opens Channel detail from the channel column', async () => {
    await openLoadedGuide();

    await press(/^Schedule for 2\s+Arena/);

    expect(await screen.findByRole('heading', { name: /Arena/ })).toBeOnTheScreen();
  });
});

describe('screen reader', () => {
  it('reads each channel with its programme at the left edge', async () => {
    await openLoadedGuide();

    scrollToHour(1);

    const channelCells = (await findGrid()).getAllByLabelText(/^Schedule for/);
    expect(channelCells.map(cell => cell.props.accessibilityValue.text)).toEqual([
      'Quiz Hour, 15:00 – 16:00',
      'Cup Final, 14:00 – 17:00',
    ]);
  });

  it('opens that programme from the channel', async () => {
    await openLoadedGuide();
    scrollToHour(1);

    performAction(await findCell(/^Schedule for 1/), 'details');

    expect(await screen.findByText('Two teams compete.')).toBeOnTheScreen();
  });

  it('offers the long press of a cell as an action', async () => {
    await openLoadedGuide();

    performAction(await findCell('Harbour Street'), 'watch');

    expect(await screen.findByRole('button', { name: 'Open in VLC' })).toBeOnTheScreen();
  });
});

describe('time shortcuts', () => {
  it.each([
    ['Tonight', 'Evening Film, 19:00'],
    ['Tomorrow', 'Tuesday Matinee, 14:00'],
  ])('goes to %s', async (name, expectedLabel) => {
    await openLoadedGuide();

    await press(name);

    expect(await findCell(expectedLabel)).toBeOnTheScreen();
    expect(getChip(name)).toBeSelected();
  });

  it('follows the scroll position', async () => {
    await openLoadedGuide();

    scrollToHour(48);

    expect(getChip('Wed 13')).toBeSelected();
    expect(getChip('Now')).not.toBeSelected();
  });

  it('ends with the EPG days setting', async () => {
    const { app } = await openLoadedGuide();

    act(() => void app.runtime.store.dispatch(settingsChanged({ epgDays: 2 })));

    expect(getChip('Wed 13')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: 'Thu 14' })).toBeNull();
  });

  it('returns to Now on a press on the selected tab', async () => {
    await openLoadedGuide();
    scrollToHour(48);

    await openTab('Guide');

    await waitFor(() => expect(getChip('Now')).toBeSelected());
  });
});

describe('filter', () => {
  it('shows only the channels of a tag', async () => {
    await openLoadedGuide();

    await press('Filter channels');
    await press('Sport', 'radio');

    await waitFor(() => expect(screen.getAllByTestId('guide-row').length).toBe(1));
    expect(await findCell('Cup Final')).toBeOnTheScreen();
  });

  it('offers all channels when there are no favourites', async () => {
    await openLoadedGuide();
    await press('Filter channels');
    await press('Favourites', 'radio');

    await press('Show all channels');

    expect(await findCell('Harbour Street')).toBeOnTheScreen();
  });
});

describe('wide window', () => {
  const getPreview = () => within(screen.getByTestId('guide-preview'));

  it('previews what is on the first channel', async () => {
    await openLoadedGuide(TABLET_WINDOW);

    expect(getPreview().getByRole('heading', { name: 'Harbour Street' })).toBeOnTheScreen();
    expect(getPreview().getByRole('button', { name: 'Watch' })).toBeEnabled();
  });

  it('previews and selects the pressed cell', async () => {
    await openLoadedGuide(TABLET_WINDOW);

    fireEvent.press(await findCell('Quiz Hour'));

    expect(getPreview().getByText('Two teams compete.')).toBeOnTheScreen();
    expect(await findCell('Quiz Hour')).toBeSelected();
  });

  it('marks the cell at once when the preview records it', async () => {
    await openLoadedGuide(TABLET_WINDOW);
    fireEvent.press(await findCell('Quiz Hour'));

    fireEvent.press(getPreview().getByRole('button', { name: 'Record' }));

    expect(await findCell(/^Quiz Hour.*Scheduled$/)).toBeOnTheScreen();
  });

  it('keeps the scroll view and its position through a rotation', async () => {
    await openLoadedGuide(TABLET_WINDOW);
    scrollToHour(5);
    const scrollView = screen.getByTestId('guide-horizontal-scroll');

    resizeWindow({ width: TABLET_WINDOW.height, height: TABLET_WINDOW.width });

    expect(screen.getByTestId('guide-horizontal-scroll') === scrollView).toBe(true);
    expect(getChip('Tonight')).toBeSelected();
  });
});

describe('passing time', () => {
  const getScrollToMock = () => jest.mocked(ScrollView.prototype.scrollTo);

  it('shows the new current time on return from the background', async () => {
    await openLoadedGuide();

    returnToAppAt(340);

    expect(await findCell('Evening Film, 19:00 – 21:00, Aurora One, Live')).toBeOnTheScreen();
    expect(getChip('Now')).toBeSelected();
  });

  it('keeps a later hour in view when the timeline advances', async () => {
    await openLoadedGuide();
    scrollToHour(5);

    returnToAppAt(75);

    // 19:00 is now four hours after the start, at 220 points an hour.
    await waitFor(() =>
      expect(getScrollToMock()).toHaveBeenCalledWith({ x: expect.closeTo(880), animated: false }),
    );
  });

  it('renames the days after midnight', async () => {
    await openLoadedGuide();
    scrollToHour(48);

    returnToAppAt(605);

    await waitFor(() => expect(getChip('Tomorrow')).toBeSelected());
    expect(getChip('Fri 15')).toBeOnTheScreen();
  });

  it('keeps the hour in view when the text grows to 200%', async () => {
    await openLoadedGuide();
    scrollToHour(5);

    act(() => Dimensions.set({ window: { ...Dimensions.get('window'), fontScale: 2 } }));

    expect(getScrollToMock()).toHaveBeenCalledWith({ x: expect.closeTo(5 * 330), animated: false });
  });
});
