import { leadSchema, NEEDS_CONTACT } from '@admissions/rules';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { useState } from 'react';
import { Button, DraftsContext, FormScreen, FormSheet, MultilineField, PhoneField, TextField } from '../../src/components';
import { renderScreen } from '../support/renderScreen';

const refusal = (details) => Object.assign(new Error(details.message), details);
const press = (name) => fireEvent.press(screen.getAllByRole('button', { name }).at(-1));
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const stackOf = (navigation) => navigation.getRootState().routes.map((route) => route.name);

function LeadForm(props) {
  return (
    <FormScreen title="New lead" schema={leadSchema('IN')} initialValues={{ first_name: '', phone: '' }} {...props}>
      <TextField name="first_name" label="First name" />
      <PhoneField name="phone" label="Phone" />
    </FormScreen>
  );
}

async function filledForm(propsFor) {
  const navigation = await renderScreen((screenProps) => <LeadForm {...propsFor(screenProps.navigation)} />);
  await type('First name', 'Priya');
  await type('Phone', '98765 43210');
  return navigation;
}

describe('saving', () => {
  test('a broken rule blocks the save, and its error goes once the field is mended', async () => {
    const onSubmit = jest.fn();
    await filledForm(() => ({ onSubmit }));
    await type('First name', '');
    expect(screen.queryByText('Enter a first name.')).toBeNull();

    await press('Save');
    expect(screen.getByText('Enter a first name.')).toBeOnTheScreen();
    expect(onSubmit).not.toHaveBeenCalled();

    await type('First name', 'Priya');
    expect(screen.queryByText('Enter a first name.')).toBeNull();
  });

  test('an error of a field that is not on the form is still told', async () => {
    await filledForm(() => ({ onSubmit: jest.fn() }));
    await type('Phone', '');
    await press('Save');
    expect(screen.getAllByText(NEEDS_CONTACT)).toHaveLength(2);
  });

  test('the word of the server on a field stands until that field changes', async () => {
    await filledForm(() => ({ onSubmit: () => Promise.reject(refusal({ code: 'invalid', message: 'Check.', fields: { phone: 'Not this one.' } })) }));
    await press('Save');
    await type('First name', 'Priyanka');
    expect(screen.getByLabelText('Phone').props.accessibilityHint).toBe('Not this one.');

    await type('Phone', '98765 43211');
    expect(screen.queryByText('Not this one.')).toBeNull();
  });

  test.each([
    [refusal({ code: 'unavailable', message: 'The server is busy.' }), 'The server is busy.'],
    [new TypeError('x is not a function'), 'Something went wrong. Try again.'],
  ])('a failure shows a sentence and keeps what was typed', async (error, sentence) => {
    await filledForm(() => ({ onSubmit: () => Promise.reject(error) }));
    await press('Save');
    expect(screen.getByText(sentence)).toBeOnTheScreen();
    expect(screen.getByLabelText('First name')).toHaveDisplayValue('Priya');
  });

  test('taps during a save make no second one', async () => {
    let finish;
    const onSubmit = jest.fn(() => new Promise((resolve) => (finish = resolve)));
    await filledForm(() => ({ onSubmit, secondary: { label: 'Add another', intent: 'another' } }));
    await act(async () => {
      for (const name of ['Save', 'Save', 'Add another']) screen.getByRole('button', { name }).props.onClick({ nativeEvent: {} });
    });
    await act(async () => finish());
    expect(onSubmit).toHaveBeenCalledTimes(1);
  });

  test('a second way to save can start the form over with some values kept', async () => {
    await filledForm(() => ({
      secondary: { label: 'Add another', intent: 'another' },
      onSubmit: jest.fn(),
      onSaved: (_lead, { values, reset }) => reset({ ...values, first_name: '' }),
    }));
    await press('Add another');
    expect(screen.getByLabelText('First name')).toHaveDisplayValue('');
    expect(screen.getByLabelText('Phone')).toHaveDisplayValue('98765 43210');
    expect(screen.queryByText('Enter a first name.')).toBeNull();
  });
});

describe('leaving', () => {
  test('an untouched form goes without a question, even after its record was refetched', async () => {
    function Refetching() {
      const [name, setName] = useState('Priya');
      return <LeadForm initialValues={{ first_name: name, phone: '' }} actions={[{ label: 'Refetch', onPress: () => setName('Asha') }]} />;
    }
    const navigation = await renderScreen(Refetching);
    await press('Refetch');
    await press('Back');
    expect(stackOf(navigation)).toEqual(['Start']);
  });

  test.each([
    ['Cancel', 0, ['Start', 'Subject']],
    ['Discard', 0, ['Start']],
    ['Save', 1, ['Start']],
  ])('an edited form asks first: %s', async (answer, saves, stack) => {
    const onSubmit = jest.fn();
    const navigation = await filledForm(() => ({ onSubmit }));
    await press('Back');
    await fireEvent.press(within(screen.getByLabelText('Save your changes?')).getByRole('button', { name: answer }));
    expect(onSubmit).toHaveBeenCalledTimes(saves);
    expect(stackOf(navigation)).toEqual(stack);
  });

  test('a save that fails on the way out keeps the form open', async () => {
    const navigation = await filledForm(() => ({ onSubmit: () => Promise.reject(refusal({ code: 'offline', message: 'No signal.' })) }));
    await press('Back');
    await press('Save');
    expect(stackOf(navigation)).toEqual(['Start', 'Subject']);
    expect(screen.getByText('No signal.')).toBeOnTheScreen();
  });

  test.each([[['Save']], [['Back', 'Save']]])('a save that moves on closes nothing else: %j', async (taps) => {
    const navigation = await filledForm(({ replace }) => ({ onSubmit: jest.fn(), onSaved: () => replace('Next') }));
    for (const name of taps) await press(name);
    expect(stackOf(navigation)).toEqual(['Start', 'Next']);
    expect(screen.queryByText('Save your changes?')).toBeNull();
  });

  test('a sheet asks too, and opens empty the next time', async () => {
    function WithSheet() {
      const [visible, setVisible] = useState(true);
      return (
        <>
          <Button label="Open" onPress={() => setVisible(true)} />
          <FormSheet title="Add" visible={visible} initialValues={{ body: '' }} onClose={() => setVisible(false)}>
            <MultilineField name="body" label="Note" limit={5000} />
          </FormSheet>
        </>
      );
    }
    await renderScreen(WithSheet);
    await type('Note', 'Called');
    await press('Close');
    await press('Cancel');
    expect(screen.getByText('6 / 5,000')).toBeOnTheScreen();

    await press('Close');
    await press('Discard');
    await press('Open');
    expect(screen.getByLabelText('Note')).toHaveDisplayValue('');
  });
});

test('a draft that a save has dropped is stored again if that save then fails', async () => {
  const stored = new Map();
  const drafts = { get: (key) => stored.get(key), keep: (key, draft) => stored.set(key, draft), drop: (key) => stored.delete(key) };
  const sizes = [];
  async function onSubmit(_input, { draft }) {
    sizes.push(stored.size);
    draft.drop();
    sizes.push(stored.size);
    throw refusal({ message: 'Refused.' });
  }
  await renderScreen(() => (
    <DraftsContext value={drafts}>
      <LeadForm keepsDraft onSubmit={onSubmit} />
    </DraftsContext>
  ));
  await type('First name', 'Priya');
  await type('Phone', '98765 43210');
  await press('Save');
  expect(sizes).toEqual([1, 0]);
  expect([...stored.values()]).toMatchObject([{ values: { first_name: 'Priya' } }]);
});
