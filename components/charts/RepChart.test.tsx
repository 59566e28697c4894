import { fireEvent, render, screen } from '@testing-library/react-native';
import { RepChart } from './RepChart';

function renderChart(durations) {
  const reps = durations.map((durationSec, index) => ({
    tSeconds: 3 * index,
    minAngle: 70 + (index % 15),
    durationSec,
  }));
  render(<RepChart reps={reps} exercise="pushup" />);
  for (const plot of screen.queryAllByRole('img')) {
    fireEvent(plot, 'layout', { nativeEvent: { layout: { width: 300, height: 116 } } });
  }
}

test('it speaks both charts, and a tap on either shows that rep', () => {
  renderChart([1.2, 1.5, 2]);
  expect(screen.getByLabelText('Time of 3 reps: from 1.2 s to 2.0 s.')).toBeVisible();
  expect(screen.getByLabelText('Depth of 3 reps: elbow angle from 70° to 72°.')).toBeVisible();

  const [times, depths] = screen.getAllByTestId('plot-touch');
  fireEvent(times, 'responderRelease', { nativeEvent: { locationX: 130 } });
  expect(screen.getByText('1.5 s · 71°')).toBeVisible();
  fireEvent(depths, 'responderRelease', { nativeEvent: { locationX: -4 } });
  expect(screen.getByText('Rep 1 of 3')).toBeVisible();
});

test('one long rep runs off the axis with its time above it', () => {
  renderChart([1, 1.2, 40, 1.4]);
  expect(screen.getAllByText(/^\d+ s$/).map((label) => label.props.children)).toEqual(
    expect.arrayContaining(['3 s', '40 s']),
  );
  expect(screen.queryByText('20 s')).toBeNull();
});

test.each([1, 6000])('a set of %i draws finite marks', (count) => {
  renderChart(Array(count).fill(0.6));
  const paths = screen.UNSAFE_root.findAll((node) => typeof node.props.d === 'string');
  expect(paths.length).toBeGreaterThan(0);
  expect(paths.filter(({ props }) => /NaN|Infinity/.test(props.d))).toHaveLength(0);
});
