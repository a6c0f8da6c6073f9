// Model-labelled questions about the sample workspace, asked at noon on Wednesday 10 March 2027 in Kolkata.
// In a filter, `owner` and `org_id` are written as names.

const list = (filter, ...not_understood) => ({ filter, not_understood });
const card = (name, ...not_understood) => ({ card: name, not_understood });
const explains = (name, ...not_understood) => ({ explains: name, not_understood });
const choice = (...names) => ({ choices: names, not_understood: [] });
const declines = (declined, ...not_understood) => ({ declined, not_understood });

const [MEERA, ROHAN] = ['Meera Krishnan', 'Rohan Desai'];

export const ASKED_AT = '2027-03-10T06:30:00Z';
const midnight = (date) => new Date(`${date}T00:00+05:30`).toISOString();

export const QUESTIONS = [
  ['qualified leads in region North', list({ status: 'qualified', region: 'North' })],
  ['North region, qualified', list({ status: 'qualified', region: 'North' })],
  ['  SHOW ME   the Qualified students from the north!! ', list({ status: 'qualified', region: 'North' })],
  ['how many new enquiries do we have in Pune?', list({ status: 'new', city: 'Pune' })],
  ['which students in Uttar Pradesh are still open', list({ state: 'Uttar Pradesh', open: true })],
  ['West Bengal leads', list({ state: 'West Bengal' })],
  ['leads in the western region', list({ region: 'West' })],
  ['leads in Delhi', list({ city: 'Delhi' })],
  ['leads in Delhi state', list({ state: 'Delhi' })],
  ['state of Delhi, lost', list({ state: 'Delhi', status: 'lost' })],
  ['students from sao paulo', list({ city: 'São Paulo' })],
  ['leads in Navi Mumbai', list({ city: 'Navi Mumbai' })],
  ['leads with state OR', list({ state: 'OR' })],
  ['converted referrals', list({ status: 'converted', source: 'Referral' })],
  ['walk-ins from Chandigarh', list({ source: 'Walk-in', city: 'Chandigarh' })],
  ['who came via instagram', list({ source: 'Instagram' })],
  ['leads from the fair', list({ source: 'Education fair' })],
  ["Meera's hot leads", list({ owner: MEERA, priority: true })],
  ['students assigned to Rohan Desai', list({ owner: ROHAN })],
  ['contacted leads owned by desai in Pune from Referral', list({ status: 'contacted', owner: ROHAN, city: 'Pune', source: 'Referral' })],
  ['leads at Banyan Overseas', list({ org_id: 'Banyan Overseas (sample)' })],
  ['priority leads in Kerala sorted by name', list({ priority: true, state: 'Kerala', sort: 'name' })],
  ['open leads, highest score first', list({ open: true, sort: 'score' })],
  ['open the list of lost leads', list({ status: 'lost' })],
  ['leads without an owner', list({ needs_owner: true })],
  ['students with no region', list({ no_region: true })],
  ["leads that haven't been contacted yet", list({ never_contacted: true })],
  ['website leads but never contacted', list({ source: 'Website', never_contacted: true })],
  ['leads added in the last 7 days', list({ created_since: '2027-03-03T06:30' })],
  ['new leads this week', list({ created_since: midnight('2027-03-08') })],
  ['qualified leads created since 1 February', list({ status: 'qualified', created_since: midnight('2027-02-01') })],
  ['enquiries since 2027-01-15', list({ created_since: midnight('2027-01-15') })],
  ["today's leads", list({ created_since: midnight('2027-03-10') })],
  ['students named Meera', list({ q: 'Meera' })],
  ['all leads', list({})],

  ['qualified leads in Atlantis', list({ status: 'qualified' }, 'Atlantis')],
  ['new leads in New Delhi', list({ status: 'new' }, 'New Delhi')],
  ['qualified students going to South Africa', list({ status: 'qualified' }, 'going', 'South Africa')],
  ['Pune leads with a score above 70', list({ city: 'Pune' }, 'score above 70')],
  ['masters students in Kochi', list({ city: 'Kochi' }, 'masters')],
  ['leads converted this month', list({ status: 'converted' }, 'this month')],
  ['lost leads added before March', list({ status: 'lost' }, 'added before March')],
  ['Pune leads from last week', list({ city: 'Pune' }, 'last week')],
  ['qualified leads in city North', list({ status: 'qualified' }, 'city North')],

  ['find Harpreet Gill', card('Harpreet Gill')],
  ['gill harpreet', card('Harpreet Gill')],
  ["open Kabir's file", card('Kabir Malhotra')],
  ['look up jose perez', card('José Pérez')],
  ['who is 98765-43210?', card('José Pérez')],
  ['search for jose@example.test', card('José Pérez')],
  ['find Kate North', card('Kate North')],
  ['Will Turner', card('Will Turner')],
  ['find Meera', card('Meera Pillai')],
  ['李娜', card('李娜')],
  ['find Priya Nair in Navi Mumbai', card('Priya Nair')],
  ['where is Siddh', card('Siddharth Kulkarni')],
  ['find Priya', choice('Priya Nair', 'Priya Nair', 'Priya Rao')],
  ['why is Priya Nair new?', choice('Priya Nair', 'Priya Nair')],

  ['Why is Aditya Joshi lost?', explains('Aditya Joshi')],
  ["explain Harpreet's score", explains('Harpreet Gill')],
  ['what is the status of Tanvi Shah', explains('Tanvi Shah')],
  ["why isn't Yash a priority", explains('Yash Srivastava')],
  ["why is Nikhil's score so low", explains('Nikhil Reddy')],
  ['how is Ananya doing with her visa', explains('Ananya Iyer', 'visa')],

  ['leads not in Pune', declines('negation')],
  ['everyone except lost', declines('negation')],
  ['all leads but the converted ones', declines('negation')],
  ['non-qualified students', declines('negation')],
  ['status != lost', declines('negation')],
  ['low priority leads', declines('negation')],
  ['leads not contacted in the last 14 days', declines('negation')],
  ['leads in Pune or Kochi', declines('alternative')],
  ['new and contacted leads', declines('alternative')],
  ['delete all lost leads', declines('writing')],
  ['please mark Tanvi Shah as qualified', declines('writing')],
  ['find the Pune leads and reassign them to Rohan', declines('writing')],
  ['Will Ananya get her visa?', declines('forecast')],
  ['which leads are likely to convert', declines('forecast')],
  ["Lakshmi's leads", declines('ambiguous')],
  ['find Zebediah Quill', declines('nobody')],
  ['hello', declines('unclear')],
  ['students who want Canada', declines('unclear', 'Canada')],
  ["leads'; drop table users; --", declines('unclear', 'drop table users')],
];
