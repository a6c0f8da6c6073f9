import { addApplication, addLead, addTask } from '../support/records.js';
import { MARKER } from './who.js';

// Records to aim a call at, and ways to turn one into a call. `world` holds a client for each sample account.

export const lead = ({ counsellor }) => addLead(counsellor, { first_name: MARKER });
export const onLead = (add) => async (world) => add(world.counsellor, await lead(world));
export const application = onLead(addApplication);
export const task = onLead(addTask);
export const requirement = async (world) =>
  world.counsellor.must.post(`/applications/${(await application(world)).id}/requirements`, { title: 'Deposit' });

export const at = (target) => async (world) => ({ id: (await target(world)).id });
export const withBody = (target, body) => async (world) => ({ ...(await at(target)(world)), body });
export const forLead = (body) => async (world) => ({ body: { ...body, lead_id: (await lead(world)).id } });
export const ofLead = (target) => async (world) => ({ query: `lead_id=${(await target(world)).lead_id}` });
