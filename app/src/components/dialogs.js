import { i18n } from '../locales/index';

let state = { question: null, hosts: [] };
const listeners = new Set();

function update(change) {
  state = { ...state, ...change };
  listeners.forEach((listener) => listener());
}

/** What DialogHost reads: the open question, and the hosts in the order in which they appeared. */
export const dialogStore = {
  read: () => state,
  subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
  addHost(id) {
    update({ hosts: [...state.hosts, id] });
    return () => update({ hosts: state.hosts.filter((host) => host !== id) });
  },
};

/** Asks a question with `choices` of {value, label, variant} and a Cancel. Resolves to the chosen value, or null. */
export function ask(question) {
  state.question?.answer(null);
  return new Promise((resolve) => {
    const answer = (value) => {
      update({ question: null });
      resolve(value);
    };
    update({ question: { ...question, answer } });
  });
}

/** Resolves to true or false. With `typedWord`, the button waits until that word is typed. */
export async function confirm({ confirmLabel, danger, ...question }) {
  return Boolean(await ask({ ...question, choices: [{ value: true, label: confirmLabel, variant: danger ? 'danger' : 'filled' }] }));
}

/** Resolves to 'save', 'discard' or null. */
export const askToSave = () =>
  ask({
    title: i18n.t('form.leaveTitle'),
    message: i18n.t('form.leaveMessage'),
    choices: [
      { value: 'save', label: i18n.t('save'), variant: 'filled' },
      { value: 'discard', label: i18n.t('discard'), variant: 'danger' },
    ],
  });
