import { render, screen } from '@testing-library/react-native';
import { Sheet } from './Sheet';

const SampleSheet = ({ title, visible = true, children = <></> }) => (
  <Sheet title={title} visible={visible} onDismiss={jest.fn()}>
    {children}
  </Sheet>
);
const titles = () => screen.queryAllByRole('heading').map(({ props }) => props.children);

it('waits for an overlay that was opened beside it to close', () => {
  const page = ({ question, picker }) => (
    <>
      <SampleSheet title="Question" visible={question} />
      <SampleSheet title="Picker" visible={picker} />
    </>
  );
  render(page({ question: false, picker: true }));
  screen.rerender(page({ question: true, picker: true }));
  expect(titles()).toEqual(['Picker']);

  screen.rerender(page({ question: true, picker: false }));
  expect(titles()).toEqual(['Question']);
});

it('opens at once over the overlay that holds it', () => {
  render(
    <SampleSheet title="Filters">
      <SampleSheet title="Picker" />
    </SampleSheet>,
  );
  expect(titles()).toEqual(['Filters', 'Picker']);
});
