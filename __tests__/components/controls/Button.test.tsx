import {act, fireEvent, render, screen} from '@testing-library/react-native';
import {Button} from '../../../src/components/controls/Button';

function renderPendingButton() {
  let resolveSave = () => {};
  const save = jest.fn(
    () => new Promise<void>(resolve => (resolveSave = resolve)),
  );
  render(<Button title="Save" onPress={save} />);
  return {save, finishSave: () => act(async () => resolveSave())};
}

const pressSave = () =>
  fireEvent.press(screen.getByRole('button', {name: 'Save'}));

it('ignores a second tap while the first is pending', () => {
  const {save} = renderPendingButton();

  pressSave();
  pressSave();

  expect(save).toHaveBeenCalledTimes(1);
});

it('accepts a tap after the previous one has finished', async () => {
  const {save, finishSave} = renderPendingButton();
  pressSave();
  await finishSave();

  pressSave();

  expect(save).toHaveBeenCalledTimes(2);
});
