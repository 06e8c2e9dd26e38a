import { NavigationContainer } from '@react-navigation/native';
import { fireEvent, render, screen } from '@testing-library/react-native';
import { GuideNotesScreen } from './GuideNotesScreen';

function renderGuideNotes(params?) {
  render(
    <NavigationContainer>
      <GuideNotesScreen route={{ params }} />
    </NavigationContainer>,
  );
}

it('opens on the comb without a topic', () => {
  renderGuideNotes();

  expect(screen.getByRole('heading', { name: 'A healthy comb' })).toBeVisible();
});

it('opens on the given topic', () => {
  renderGuideNotes({ topic: 'moult' });

  expect(screen.getByRole('tab', { name: 'Moult' })).toBeSelected();
  expect(screen.getByRole('img', { name: /head, neck, breast/ })).toBeVisible();
});

it('switches topic from its tab', () => {
  renderGuideNotes();

  fireEvent.press(screen.getByRole('tab', { name: 'Crop' }));

  expect(screen.getByRole('heading', { name: 'A healthy crop' })).toBeVisible();
  expect(screen.queryByText('A healthy comb')).toBeNull();
});

it('lists the vet-worthy signs and no others', () => {
  renderGuideNotes({ topic: 'vet' });

  expect(screen.getByText('Laboured breathing')).toBeVisible();
  expect(screen.getByText('Sour crop')).toBeVisible();
  expect(screen.queryByText('Broody')).toBeNull();
});

it.each([/not a vet/, /must be reported to your animal health authority/])(
  'says %s once',
  expected => {
    renderGuideNotes({ topic: 'vet' });

    expect(screen.getAllByText(expected)).toHaveLength(1);
  },
);
