import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import iconv from 'iconv-lite';
import { CODE_PAGES, LIMITS } from '#rules';
import { previewSheet, sheetForm, workbookOf } from './support/sheets.js';
import { assertRefused, sampleSuite } from './support/suite.js';

// Every person here is invented.

const as = sampleSuite();
const preview = (content, fields) => previewSheet(as.counsellor, content, fields);
const column = ({ sample }, field) => sample.map((lead) => lead[field]);
const lines = (rows, separator = ',', ending = '\n') => rows.map((row) => row.join(separator)).join(ending) + ending;

const HEADER = ['First name', 'Last name', 'Email', 'Phone', 'City', 'Enquiry date'];
const peopleOn = ([first, second]) => [
  ['Benoît', 'Lefèvre', 'benoit@example.com', '98765 00201', 'Orléans', first],
  ['Mônica', 'Muñoz', '', '9876500202', 'São Luís', second],
];
const TABLE = [HEADER, ...peopleOn(['2026-03-04', '2026-03-25'])];

test('the same leads give the same result however they are saved', async () => {
  const stored = ({ sample }) => sample.map(({ row, ...lead }) => lead);
  const dated = (...dates) => lines([HEADER, ...peopleOn(dates)], ';');
  const expected = await preview(lines(TABLE));
  assert.deepEqual(column(expected, 'phone'), ['+919876500201', '+919876500202']);
  assert.deepEqual(column(expected, 'created_at'), ['2026-03-04T12:00:00.000Z', '2026-03-25T12:00:00.000Z']);

  const asCells = TABLE.with(2, ['Mônica', 'Muñoz', null, 9876500202, 'São Luís', new Date('2026-03-25')]);
  const savings = {
    'semicolons in Windows-1252': iconv.encode(lines(TABLE, ';', '\r\n'), 'windows-1252'),
    'tabs in UTF-16': iconv.encode(lines(TABLE, '\t'), 'utf-16'),
    'a byte-order mark and quotes': `\ufeff${lines(TABLE.map((row) => row.map((cell) => `"${cell}"`)))}`,
    'old Mac line ends': lines(TABLE, ',', '\r'),
    'shouted headers': lines(
      TABLE.with(
        0,
        HEADER.map((header) => ` ${header.toUpperCase().replace(' ', '_')} `)
      )
    ),
    'a title and empty rows': lines([['Leads from the fair, March'], [], ['', '', ''], HEADER, [], ...TABLE.slice(1), ['', '']], ';'),
    'a title with commas over semicolons': `Fair, Pune, March 2026, hall 4, day 2, all desks, final, v2\n${lines(TABLE, ';')}`,
    'a line that names the separator': `sep=;\r\n${lines(TABLE, ';', '\r\n')}`,
    'a repeated header': lines([...TABLE.slice(0, 2), HEADER.map((header) => header.toUpperCase()), TABLE[2]]),
    'blank columns': lines(TABLE.map((row) => ['', ...row.toSpliced(2, 0, ''), ''])),
    'dates as day numbers': dated('46085', '46106.5'),
    'a stray cell far to the right': await workbookOf({ Leads: TABLE.with(1, Object.assign([...TABLE[1]], { 900: 'x' })) }),
    'the day first': dated('04/03/2026', '25/03/2026'),
    'the month first, with times': dated('3/4/26 9:15 AM', '3/25/26 17:00'),
    'months in words': dated('Wednesday, March 4th, 2026', '25-MAR-26'),
    'a workbook with a cover sheet': await workbookOf({ Cover: [['Fair report']], Leads: [['March'], [], ...asCells] }),
  };
  for (const [way, content] of Object.entries(savings)) assert.deepEqual(stored(await preview(content)), stored(expected), way);
});

test('accents survive in a file of one row, and as the only ones at the end of a long file', async () => {
  const filler = `Ravi,9876500204,${'Asked about the fees. '.repeat(20)}\n`.repeat(1000);
  const [western, chinese] = [['Inês', 'José', 'Núñez', 'Zoë', 'O’Neil'], ['李娜']];
  for (const [encoding, names] of Object.entries({ utf8: [...western, ...chinese], 'windows-1252': western, gbk: chinese })) {
    for (const [index, name] of names.entries()) {
      const before = index === 1 ? filler : '';
      const read = await preview(iconv.encode(`Name,Phone,Comment\n${before}${name},9876500215,\n`, encoding));
      assert.equal(column(read, 'first_name').at(-1), name, encoding);
    }
  }
});

test('a file in a code page shows how its letters were read, and is read anew in the one that the person names', async () => {
  const NAMES = {
    ...{ cp1252: 'Søren', cp1250: 'Łukasz', cp1254: 'Ayşe', cp1257: 'Jānis', cp1258: 'Đăng', cp1251: 'Иван', cp1253: 'Μαρία', cp1255: 'דוד' },
    ...{ cp1256: 'محمد', cp874: 'สมชาย', gb18030: '王伟', big5hkscs: '陳大文', cp932: 'ソウタ', cp949: '민준', macroman: 'José' },
  };
  for (const code_page of CODE_PAGES) {
    const name = NAMES[code_page];
    const guessed = await preview(iconv.encode(`Name,Phone\nRavi,9876500204\n${name},9876500215\n`, code_page));
    assert.equal(guessed.letters.examples.length, 1, code_page);
    const chosen = await as.counsellor.must.patch(`/imports/${guessed.id}`, { code_page });
    assert.deepEqual([chosen.letters, column(chosen, 'first_name')], [{ code_page, examples: [name] }, ['Ravi', name]]);
  }
});

test('a file that leaves no doubt about its letters asks nothing', async () => {
  for (const content of ['Name,Phone\nRavi,9876500204\n', lines(TABLE), iconv.encode(lines(TABLE), 'utf-16'), await workbookOf({ Leads: TABLE })]) {
    assert.equal((await preview(content)).letters, null);
  }
});

const leadFile = (name) => readFileSync(new URL(`leadFiles/${name}`, import.meta.url));

for (const [name, { country, leads, invalid_rows, duplicate_rows }] of Object.entries(JSON.parse(leadFile('expected.json')).files)) {
  test(`${name} is stored as expected.json lists it`, async () => {
    const read = await preview(leadFile(name), { country });
    assert.deepEqual([read.problems.map(({ row }) => row), read.duplicate_rows], [invalid_rows, duplicate_rows]);
    assert.equal((await as.counsellor.must.post(`/imports/${read.id}/commit`)).counts.imported, leads.length);
    for (const lead of leads) {
      const [stored] = await as.counsellor.all(`/leads?q=${encodeURIComponent(lead.phone)}`);
      assert.deepEqual(stored, { ...stored, ...lead, status: 'new' });
    }
  });
}

test('exports of advertisements, forms and other systems are matched by their headers', async () => {
  const advert = await preview(
    lines(
      [
        ['id', 'created_time', 'ad_name', 'where_is_your_study_destination?', 'full_name', 'phone_number', 'lead_status'],
        ['l:1', '2026-12-02T09:14:07+05:30', 'Winter', 'canada', 'मीरा शर्मा', 'p:09876500203', 'complete'],
        ['l:2', '2026/11/05 10:54:08 PM GMT-3:30', 'Winter', 'uk', 'Ravi', 'p:+919876500204', 'complete'],
      ],
      '\t'
    )
  );
  assert.deepEqual(advert.mapping, [null, 'created_at', null, 'country_interest', 'full_name', 'phone', null]);
  assert.deepEqual(column(advert, 'last_name'), ['शर्मा', null]);
  assert.deepEqual(column(advert, 'created_at'), ['2026-12-02T03:44:07.000Z', '2026-11-06T02:24:08.000Z']);

  const system = await preview(
    'Lead Owner,Student Name,Phone,Mobile,Father’s mobile,Level\nDesk,"Okoro, Ada",,0803 000 0205,0803 000 0206,Masters\n',
    { country: 'ng' }
  );
  const [{ first_name, phone, guardian_phone, level }] = system.sample;
  assert.deepEqual([first_name, phone, guardian_phone, level], ['Ada', '+2348030000205', '+2348030000206', 'master']);
});

test('phones are read as the Lead Form reads them', async () => {
  const phones = ['098765 43210', '98765-43210', '0091 98765 43210', '+447700900123', '12345'];
  const read = await preview(lines([['Name', 'Phone'], ...phones.map((phone, index) => [`Person ${index}`, phone])]));
  assert.deepEqual(column(read, 'phone'), [...Array(3).fill('+919876543210'), '+447700900123']);
  assert.match(read.problems[0].problem, /^Phone: .*like \+91/);
});

test('a phone that a spreadsheet has turned into a number is read only where nothing was lost', async () => {
  const phones = [9876543210, 919876543210, 447700900123, 14155550100, -5550514];
  const read = await preview(await workbookOf({ Leads: [['Name', 'Phone'], ...phones.map((phone, index) => [`Person ${index}`, phone])] }));
  assert.deepEqual(column(read, 'phone'), Array(2).fill('+919876543210'));
  assert.deepEqual(
    read.problems.map(({ problem }) => problem.match(/lost its \+|a sum/)[0]),
    ['lost its +', 'lost its +', 'a sum']
  );
});

test('a bad row is reported by its row in the spreadsheet, and nothing lost is guessed', async () => {
  const text =
    'Title\n\nName,Phone,Comment\nGood One,9876500207,"two\nlines"\n\nRounded,9.19877E+11,\n?? ??,9876500208,\nNo Contact,,\nShifted,Name,9876500209,x\n';
  const { id, problems, counts } = await preview(text);
  assert.deepEqual([counts.new, counts.invalid], [1, 4]);
  const causes = { 6: /rounded/, 7: /letters were lost/, 8: /email or a phone/, 9: /more cells/ };
  assert.deepEqual(
    problems.map(({ row }) => String(row)),
    Object.keys(causes)
  );
  for (const { row, problem } of problems) assert.match(problem, causes[row]);
  assert.match(String(await as.counsellor.must.get(`/imports/${id}/problems`)), /^\ufeffRow,Problem,Name,Phone,Comment\r\n6,.*Rounded,9\.19877E\+11/);
  const fromWorkbook = await preview(await workbookOf({ Leads: [[], ['Name', 'Phone'], [], ['No Contact']] }));
  assert.equal(fromWorkbook.problems[0].row, 4);
  assert.equal((await preview('sep=;\nName;Phone\nNo Contact;\n')).problems[0].row, 2);
});

test('a column that cannot tell its date order asks, and is not committed until answered', async () => {
  const { id, columns } = await preview('Name,Phone,Enquiry date\nDated Person,9876500210,04/03/2026\n');
  assert.deepEqual(columns[2].dates, {
    order: null,
    settled: false,
    example: '04/03/2026',
    readings: { day_first: '2026-03-04', month_first: '2026-04-03' },
  });
  await assertRefused(as.counsellor.post(`/imports/${id}/commit`), 'invalid', 'date_orders');
  await as.counsellor.must.post(`/imports/${id}/commit`, { date_orders: [null, null, 'month_first'] });
  assert.equal((await as.counsellor.all('/leads?q=dated'))[0].created_at.slice(0, 10), '2026-04-03');
  const mixed = await preview('Name,Phone,Date\nA,9876500211,25/03/2026\nB,9876500212,03/25/2026\n');
  assert.equal(mixed.columns[2].dates.order, null);
});

test('a file that cannot be imported is refused with its cause', async () => {
  const workbook = Buffer.from(await workbookOf({ Leads: TABLE }));
  const claimingGigabytes = Buffer.from(workbook);
  claimingGigabytes.writeUInt32LE(2e9, claimingGigabytes.lastIndexOf('PK\x01\x02') + 24);
  const files = [
    ['', 'invalid', /empty/],
    [',,\n \n', 'invalid', /empty/],
    ['Name,Phone\n', 'invalid', /no rows/],
    ['Asha,9876500213\nRavi,9876500214\n', 'invalid', /no header/],
    ['Name,Phone\n"Asha,9876500213\nRavi,9876500214\n', 'invalid', /Row 2 .*quotation mark/],
    ['Name,City,Phone\nAsha,Pune,9876500213\nCity,Name,Phone,Email\nKochi,Ravi,9876500214,\n', 'invalid', /Row 3 is a second header/],
    [await workbookOf({ Leads: [...TABLE, ...Array(4996).fill([]), Object.assign([], { 16384: 'x' })] }), 'too_large', /column XFD and row 5000/],
    ['%PDF-1.7\n', 'unsupported_type', /PDF/],
    [workbook.subarray(0, 2000), 'unsupported_type', /damaged/],
    [claimingGigabytes, 'too_large', /unpacks/],
    [`Name,Phone\n${'A,1\n'.repeat(LIMITS.importRows + 1)}`, 'too_large', /50,000 rows/],
    [`Name,Phone\n${'A,1\n'.repeat(5e6)}`, 'too_large', /50,000 rows/],
    ['a,'.repeat(20000), 'too_large', /200 columns/],
    [Buffer.alloc(LIMITS.importBytes + 1), 'too_large', /20 MB/],
  ];
  for (const [content, code, cause] of files)
    assert.match((await assertRefused(as.counsellor.post('/imports', sheetForm(content)), code)).error, cause);
});
