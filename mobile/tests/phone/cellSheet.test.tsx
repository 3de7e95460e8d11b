import { clockTime, PHRASES } from '@storm-alert/domain';
import { render, screen } from '@testing-library/react-native';

import { at, skyWith, stormAt } from '../../../domain/tests/skies.ts';
import { emptyTimeline } from '../../core/timeline/timeline.ts';
import { useTimeline } from '../../state/radar/timelineStore.ts';
import { CellForecast } from '../../ui/map/cell/CellForecast.tsx';

jest.mock('../../state/radar/useListing.ts', () => ({ useListingStatus: () => 'listed' }));
jest.mock('../../state/radar/useWatched.ts', () => ({ useWatched: () => [] }));

test.each([
  [8, 0],
  [25, 1],
])('gives the radar’s time only once that is stale: %i minutes old', (minutes, count) => {
  const sky = skyWith([stormAt(-20)]);
  useTimeline.setState(emptyTimeline(at(minutes)));
  render(<CellForecast sky={sky} course={sky.courses[0]} />);
  expect(screen.queryAllByText(PHRASES.en.limit.asOf(clockTime(at(0))))).toHaveLength(count);
});
