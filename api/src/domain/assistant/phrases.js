// The fixed phrases of a question, as patterns over its folded words.

const LEADS =
  'leads|students|enquiries|inquiries|enquirers|applicants|prospects|candidates|people|records|files|ones|everyone|everybody|anyone|anybody';
const OWNER = '(an? |any |their )?(active |new )?(owner|counsell?or)s?';
const NEVER = '(never|not|(have|has|were|was|are|is)nt|nobody( has)?|no one( has)?|yet to|waiting to)( yet| ever)?( been| be)?';
const SORTED = '((sorted|ordered|sort|order|ranked|rank|listed)( them)? )?by (the |their )?';

const ADDED = '((were|was|have been|got) )?(added|created|registered|received|came in|come in|enquired|inquired|signed up|joined|entered)';

const conditions = [
  ['new|fresh', { status: 'new' }],
  ['contacted', { status: 'contacted' }],
  ['qualified', { status: 'qualified' }],
  ['converted|conversions|won', { status: 'converted' }],
  ['lost', { status: 'lost' }],
  ['((high|top|highest) )?priorit(y|ies)|hot|hottest', { priority: true }],
  ['open|ongoing|in progress|in the pipeline', { open: true }],
  [
    `unassigned|unowned|ownerless|orphaned|(no|without|need|needs|needing|missing|lacking|(dont|do not) have) ${OWNER}|not assigned( to anyone)?|(need|needs|needing) reassign(ing|ment)`,
    { needs_owner: true },
  ],
  [
    '(no|without|missing|lacking|blank|unknown|(dont|do not) have) (an? |any |their )?region( set)?|region (is )?(missing|blank|empty|unknown|not set)',
    { no_region: true },
  ],
  [`uncontacted|${NEVER} (contacted|called|reached|spoken to)`, { never_contacted: true }],
  [`${SORTED}(engagement )?(score|engagement)|(highest|best|top) (engagement )?(scores?|scoring)( first)?|most engaged( first)?`, { sort: 'score' }],
  [`${SORTED}name|(sorted |sort )?alphabetical(ly| order)?|a to z`, { sort: 'name' }],
  [`${SORTED}(newest|date added|creation date|date created)( first)?|(newest|latest|most recent|most recently added)( first)?`, { sort: 'created' }],
  [`${SORTED}((last|latest|recent) )?activity|most recently active( first)?|(latest|most recent) activity( first)?`, { sort: 'activity' }],
];

/** Words that say which field the name beside them belongs to. */
const cues = {
  city: '(city|town)( is| of)?',
  state: '(state|province)( is| of)?',
  region: '(region|zone)( is| of)?',
  source: '(lead )?source( is| of| was)?|sourced( from| through| via)?|via|through',
  owner: '(owned|handled|managed|counsell?ed|looked after) by|(assigned|allocated|belonging|belongs?) to|(owner|counsell?or)( is)?|under',
  org_id: '(agency|organi[sz]ation|org)( is)?',
};

const FILLER =
  `a|an|the|all|any|every|each|me|us|we|our|i|you|it|them|their|they|his|her|she|he|this|that|these|those|there|here|who|whos|whom|whose|which|what|whats|where|wheres
|is|are|was|were|be|been|being|do|does|did|have|has|had|got|can|could|would|please|pls|kindly|thanks|thank you|hi|hello|hey|just|only|still|yet|already|currently|now|right now|so far|ever
|show|find|get|give|see|view|display|fetch|bring up|pull up|look up|lookup|look for|looking for|search|tell|want|need|like|id like|to|up|about|and|also|both|as|with|having|on|by
|lead|student|enquiry|applicant|person|someone|file|record|profile|card|details|info|information|marked|based|located|living|live|lives|came|come|comes|coming
|email|phone|number|mobile|address|total|belong|own|owns`.replaceAll('\n', '');

const kinds = {
  list: `${LEADS}|list|how many|count|number of|caseload|filter`,
  explain:
    'why|explain|explanation|how come|reasons?|hows|how (is|did|has)|doing|going on|happening|happened|stands?|progress|score|scored|scoring|engagement',
  status: 'status',
  naming: 'named|called|(with |by )?(the )?(first |last )?name( is| contains| of)?|surname( is)?|matching',
  place: 'in|from|at|of|for|within|across',
  negation:
    `not|no|non|never|none|neither|nor|without|except|exclude|excluding|outside|besides|unless|(other|rather) than|(apart|aside) from|instead of|no longer
|(is|are|was|were|has|have|do|does|did|can|wo)nt|cannot|low(est)? priority`.replaceAll('\n', ''),
  alternative: 'or|either|versus|vs',
  but: 'but',
  filler: FILLER,
  added: ADDED,
};

const phrase = (pattern, meaning) => ({ pattern: new RegExp(`^(?:${pattern})$`), meaning });

/** The first that matches a whole run of words gives it its meaning. */
export const PHRASES = [
  ...conditions.map(([pattern, filter]) => phrase(pattern, { kind: 'condition', filter })),
  ...Object.entries(cues).map(([field, pattern]) => phrase(pattern, { kind: 'cue', field })),
  ...Object.entries(kinds).map(([kind, pattern]) => phrase(pattern, { kind })),
];

const WRITING =
  'delete|remove|erase|assign|reassign|transfer|move|change|update|edit|set|mark|convert|qualify|create|add|merge|send|message|call|import|export|deactivate|close|make|drop';

/** An order to change something, at the start of the question or joined on to it. */
export const ASKS_TO_WRITE = new RegExp(`(^|\\b(please|you|and|then|to|i) )(${WRITING}|email(?= (all|the|every|them)))\\b(?! on\\b)`);

/** Words that foretell an outcome, in a question or in a model's answer. */
export const FORECAST =
  /\b((un)?likely|likelihood|chances?|odds|probabl[ey]|probability|predict\w*|forecast\w*|guarantee\w*|(will|going to|sure to|certain to|expected to)( \S+){0,3} (get|gain|win|receive|convert|enroll?|succeed|admitted|accepted|approved|granted|rejected|refused))\b/i;
