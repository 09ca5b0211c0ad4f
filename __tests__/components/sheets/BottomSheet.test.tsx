import {NavigationContainer} from '@react-navigation/native';
import {fireEvent, render, screen} from '@testing-library/react-native';
import '../../../src/i18n';
import {BottomSheet} from '../../../src/components/sheets/BottomSheet';
import {SheetStackProvider} from '../../../src/components/sheets/SheetStack';

function Sheets({
  openTitle,
  onClose = () => {},
}: {
  openTitle: string;
  onClose?: () => void;
}) {
  return (
    <NavigationContainer>
      <SheetStackProvider>
        {['Hand over', 'Payment'].map(title => (
          <BottomSheet
            key={title}
            title={title}
            visible={title === openTitle}
            onClose={onClose}
          />
        ))}
      </SheetStackProvider>
    </NavigationContainer>
  );
}

it('presents the next sheet only after the previous one has closed', async () => {
  render(<Sheets openTitle="Hand over" />);

  screen.rerender(<Sheets openTitle="Payment" />);

  expect(screen.queryByText('Payment')).toBeNull();
  expect(await screen.findByText('Payment')).toBeOnTheScreen();
  expect(screen.queryByText('Hand over')).toBeNull();
});

it('asks to close on Android’s Back', () => {
  const onClose = jest.fn();
  render(<Sheets openTitle="Payment" onClose={onClose} />);

  fireEvent(screen.getByText('Payment'), 'requestClose');

  expect(onClose).toHaveBeenCalledTimes(1);
});
