// The fixed phrases of a question, as patterns over its folded words.

const anyOf = (...patterns) => patterns.join('|');

const LEADS = 'leads|students|enquiries|inquiries|enquirers|applicants|prospects|candidates|people|records|files|ones';
const OWNER = '(an? |any |their )?(active |new )?(owner|counsell?or)s?';
const LACKING = '(no|without|missing|lacking|blank|unknown|(dont|do not) have)';
const NOBODY = '(nobody|no one)( has| is)?';
const NEVER = `(never|not|(have|has|were|was|are|is)nt|${NOBODY})( yet| ever)?( been)?`;
const HANDLES = 'owns?|owning|handl(es?|ing)|manag(es?|ing)|look(s|ing)? after|work(s|ing)? (on|with)|responsible for';
const CHASE = 'call|contact|chase|follow up( with)?';
const SORTED = '((sorted|ordered|sort|order|ranked|rank|listed)( them)? )?by (the |their )?';

const CONDITIONS = [
  [{ status: 'new' }, '(brand )?new|fresh'],
  [{ status: 'contacted' }, 'contacted'],
  [{ status: 'qualified' }, 'qualified'],
  [{ status: 'converted' }, 'converted|conversions|won'],
  [{ status: 'lost' }, 'lost'],
  [{ priority: true }, '((high|top|highest) )?priorit(y|ies)|hot|hottest', `(to (${CHASE}) first|should (we|i) (${CHASE})( first| next| today)?)`],
  [{ open: true }, 'open|active|ongoing|in progress|in the pipeline'],
  [
    { needs_owner: true },
    'unassigned|unowned|ownerless|orphaned|not assigned( to anyone)?|need(s|ing)? (reassign(ing|ment)|to be reassigned)',
    `(${LACKING}|need(s|ing)?) ${OWNER}|${OWNER} (has |have |is |was )?(left|gone|deactivated|inactive)`,
    `${NOBODY} (${HANDLES})|(assigned to|owned by) ${NOBODY}`,
  ],
  [{ no_region: true }, `${LACKING} (an? |any |their )?region( set)?`, 'region (is )?(missing|blank|empty|unknown|not set)'],
  [
    { never_contacted: true },
    `uncontacted|untouched|${NEVER} (contacted|called|reached( out to)?|spoken to)`,
    '(yet|waiting|still|still (have|need)) to (be contacted|be called|contact|call)',
  ],
  [{ sort: 'score' }, `${SORTED}(engagement )?(score|engagement)`, '((highest|best|top) (engagement )?(scores?|scoring)|most engaged)( first)?'],
  [{ sort: 'name' }, `${SORTED}name|(sorted |sort )?alphabetical(ly| order)?|a to z`],
  [{ sort: 'created' }, `${SORTED}(newest|date added|creation date|date created)( first)?`, '(newest|latest|(most )?recent(ly added)?)( first)?'],
  [{ sort: 'activity' }, `${SORTED}((last|latest|recent) )?activity`, '((most )?recently active|(latest|most recent) activity)( first)?'],
];

/** Words that say which field the name beside them belongs to. */
const CUES = {
  city: '(city|town)( is| of)?',
  state: '(state|province)( is| of)?',
  region: '(region|zone)( is| of)?',
  source: '(lead )?source( is| of| was)?|sourced( from| through| via)?|via|through|(heard (about|of)|found) us( through| via| from)?',
  owner: '(owned|handled|managed|counsell?ed|looked after) by|(assigned|allocated|belonging|belongs?) to|(owner|counsell?or)( is)?|under',
  org_id: '(agency|organi[sz]ation|org)( is)?',
};

/** Words that change nothing about the answer. */
const FILLER = anyOf(
  'a|an|the|all|any|every|each|this|that|these|those|there|theres|here|to|up|about|and|also|both|as|with|having|on|by',
  'me|my|us|(we|i|you|they)(ve|re|d|m)?|our|it|them|their|his|her|she|he|who|whos|whom|whose|which|what|whats|where|wheres',
  'is|are|was|were|be|been|being|do|does|did|have|has|had|got|can|could|would|counts? as|considered',
  'please|pls|kindly|thanks|thank you|hi|hello|hey|just|only|still|yet|already|currently|current|now|right now|at the moment|so far|ever',
  'show|find|get|give|see|view|display|fetch|bring|pull|look up|lookup|look(ing)? for|search|tell|know|check|want|need|like|lets?',
  'lead|student|enquiry|applicant|person|someone|file|record|profile|card|details|info|information|rundown|summary|summari[sz]e|describe|overview|system|database',
  'marked|based|located|living|lives?|came|comes?|coming|email|phone|number|mobile|address|total',
  HANDLES
);

const KINDS = {
  list: `${LEADS}|every(one|body|thing)|any(one|body)|list|how many|count|number of|caseload|filter`,
  explain:
    'why|explain|explanation|how come|reasons?|hows|how (is|did|has)|doing|going on|happening|happened|stands?|progress|stage|scored?|engagement',
  status: 'status',
  naming: 'named|called|(with |by )?(the )?(first |last )?name( is| contains| of)?|surname( is)?|matching',
  place: 'in|from|at|of|out of|for|within|across',
  negation: anyOf(
    'not|no|non|never|none|neither|nor|without|except|exclude|excluding|outside|besides|unless|cannot|low(est)? priority',
    '(other|rather) than|(apart|aside) from|instead of|leav(e|ing) out|(is|are|was|were|has|have|do|does|did|ca|wo)nt'
  ),
  alternative: 'or|either|versus|vs',
  but: 'but',
  added: '(added|created|registered|received|came in|come in|enquired|inquired|signed up|joined|entered)',
  // Times that no filter can hold. They are known so that they are not taken for a student's name.
  time: 'yesterday|tomorrow|recently|(last|next) (week|month|year)|before|after|between|until|ago',
  // Nor are these matters of the trade a name, though no filter holds them either.
  topic: anyOf(
    'applications|applied|submitted|offers?|enrolled|documents?|tasks?|overdue|follow ups?|deadlines?',
    'replied|responded|(needs? )?attention|conversion rate|should|must|next'
  ),
  filler: FILLER,
};

const phrase = (pattern, meaning) => ({ pattern: new RegExp(`^(?:${pattern})$`), meaning });

/** The first that matches a whole run of words gives it its meaning. */
export const PHRASES = [
  ...CONDITIONS.map(([filter, ...patterns]) => phrase(anyOf(...patterns), { kind: 'condition', filter })),
  ...Object.entries(CUES).map(([field, pattern]) => phrase(pattern, { kind: 'cue', field })),
  ...Object.entries(KINDS).map(([kind, pattern]) => phrase(pattern, { kind })),
];

/** Long enough that a word one letter away is a slip of the thumb, and not another word or a name. */
export const OFTEN_MISTYPED = ['qualified', 'contacted', 'converted', 'priority', 'students', 'enquiries', 'unassigned'];

const WRITING =
  'delete|remove|erase|(re)?assign|transfer|move|change|update|edit|set|mark|convert|qualify|create|add|merge|send|import|export|deactivate|close';

/** An order to change something, at the start of the question or joined on to it. "Mark Evans" is a name, and "update on" a question. */
export const ASKS_TO_WRITE = new RegExp(
  `(^|\\b(please|you|and|then|to) )(?!mark \\w+( \\w+)?$|update (me )?on)(${WRITING}|(email|message|call)(?= (all|the|every\\w*|them)\\b))\\b`
);

/** Words that foretell an outcome, in a question or in a model's answer. */
export const FORECAST =
  /\b((un)?likely|likelihood|chances?|odds|probabl[ey]|probability|predict\w*|forecast\w*|guarantee\w*|(will|going to|sure to|certain to|expected to)( \S+){0,3} (get|gain|win|receive|convert|enroll?|succeed|admitted|accepted|approved|granted|rejected|refused))\b/i;
