import { fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { SheetForm } from '@townbell/mobile/components/forms/SheetForm.tsx';
import { TextField } from '@townbell/mobile/components/forms/TextField.tsx';
import { usePlainForm } from '@townbell/mobile/components/forms/use-submit';
import { ScrollArea } from '@townbell/mobile/components/ui/ScrollArea.tsx';
import { ApiError } from '@townbell/mobile/network/api-error';
import { SessionManagerContext } from '@townbell/mobile/session/context';
import { ScrollView, View } from 'react-native';
import { z } from 'zod';

const Fields = z.object({
  name: z.string().min(1, 'Enter a name.'),
  parties: z.string().min(1, 'Enter the parties.'),
  unit: z.string().min(1, 'Choose a unit.'),
});
const VALID = { name: 'Governor', parties: 'OAK', unit: '24' };

/** A form with no field for `unit`. */
function Form({ values, onSubmit }) {
  const form = usePlainForm(Fields, values);
  return (
    <SheetForm form={form} submitTitle="Save" onSubmit={onSubmit}>
      <TextField control={form.control} name="name" label="Name" />
      <TextField control={form.control} name="parties" label="Parties" />
    </SheetForm>
  );
}

function save(values, onSubmit = jest.fn()) {
  render(
    <SessionManagerContext value={{ device: { tapFeedback: jest.fn() } }}>
      <ScrollArea>
        <Form values={{ ...VALID, ...values }} onSubmit={onSubmit} />
      </ScrollArea>
    </SessionManagerContext>,
  );
  fireEvent.press(screen.getByText('Save'));
}

test('a form scrolls to just above its topmost error', async () => {
  const tops = [700, 300];
  View.prototype.measureLayout.mockImplementation((_area, onMeasured) =>
    onMeasured(0, tops.shift()),
  );

  save({ name: '', parties: '' });

  await waitFor(() => expect(ScrollView.prototype.scrollTo).toHaveBeenCalledWith({ y: 284 }));
});

test('an error with no field on screen is shown in words', async () => {
  save({ unit: '' });

  expect(await screen.findByText('Choose a unit.')).toBeOnTheScreen();
});

test('an error that its field shows is not said twice', async () => {
  save({ name: '' });

  expect(await screen.findAllByText('Enter a name.')).toHaveLength(1);
});

test("the server's refusal of one entry in a list marks the list's field", async () => {
  const fields = { 'parties.3': 'That is no party code.' };

  save({}, () => Promise.reject(new ApiError('refused', { code: 'invalid', message: '', fields })));

  await waitFor(() =>
    expect(screen.getByLabelText('Parties')).toHaveProp(
      'accessibilityHint',
      'That is no party code.',
    ),
  );
});
