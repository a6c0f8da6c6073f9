import { leadFiltersSchema } from '@admissions/rules';
import { useRef, useState } from 'react';
import { useWrite } from '../../hooks/useWrite';
import { deviceTimeZone } from '../../services/device/timeZone';

const MOST_TURNS = 30;
const allowedFilter = leadFiltersSchema.strict();

/** The conversation, kept in memory only. A turn is {id, question, lead_id?} and, once settled, has an `answer` or an `error`. */
export function useQuestions() {
  const { write } = useWrite();
  const [turns, setTurns] = useState([]);
  const lastId = useRef(0);

  async function send({ id, question, lead_id }) {
    const settle = (outcome) => setTurns((all) => all.map((turn) => (turn.id === id ? { id, question, lead_id, ...outcome } : turn)));
    settle({});
    try {
      const answer = await write('POST', '/copilot', { question, lead_id, tz: deviceTimeZone() }, { refresh: false });
      settle({ answer: { ...answer, filter: answer.filter && allowedFilter.parse(answer.filter) } });
    } catch (error) {
      settle({ error });
    }
  }

  function ask(question, lead_id) {
    lastId.current += 1;
    const turn = { id: lastId.current, question, lead_id };
    setTurns((all) => [...all, turn].slice(-MOST_TURNS));
    send(turn);
  }

  return { turns, ask, retry: send };
}
