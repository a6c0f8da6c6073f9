// Every student is invented. Times are days from now, so the sample is always current.

export const PLACES = {
  Kochi: ['Kerala', 'South'],
  Bengaluru: ['Karnataka', 'South'],
  Hyderabad: ['Telangana', 'South'],
  Chandigarh: ['Punjab', 'North'],
  Delhi: ['Delhi', 'North'],
  Lucknow: ['Uttar Pradesh', 'North'],
  Pune: ['Maharashtra', 'West'],
  Ahmedabad: ['Gujarat', 'West'],
  Kolkata: ['West Bengal', 'East'],
};

const UK = 'United Kingdom';
const OFFER = ['draft', 'submitted', 'offer_conditional'];

/** `about` is name, city, destination, level, source, status and the day of the enquiry. */
export const STUDENTS = [
  {
    about: ['Ananya Iyer', 'Bengaluru', UK, 'master', 'Education fair', 'converted', -48],
    talks: [
      [-47, 'call', 'out', 'Wants a one-year data science course. Budget is about 30 lakh with a loan.'],
      [-20, 'meeting', 'in', 'Came in with her father. Went through the statement of purpose.'],
      [-2, 'message', 'in', 'Got the offer! When is the deposit due?'],
    ],
    notes: [[-20, 'Father decides on money. Best reached after 6 pm.']],
    tasks: [
      [0.1, 'Confirm the deposit transfer'],
      [-21, 'Review the statement of purpose', 'done'],
    ],
    applications: [
      {
        at: ['northmoor', 'MSc Data Science', OFFER, -3],
        requirements: [
          ['Pay the deposit', 5],
          ['IELTS 6.5 with no band under 6', 30, 'met'],
          ['Final semester transcript', 60],
        ],
      },
      { at: ['southreef', 'Master of Data Analytics', ['draft', 'submitted'], -12] },
    ],
  },
  {
    about: ['Harpreet Gill', 'Chandigarh', 'Canada', 'bachelor', 'Referral', 'qualified', -16],
    talks: [
      [-15, 'call', 'out', 'Cousin studies in Toronto. Interested in business programmes.'],
      [-4, 'message', 'in', 'My IELTS result came: 7.0 overall.'],
      [-1, 'call', 'in', 'Asked whether a co-op year is possible.'],
    ],
    tasks: [
      [0.2, 'Send the co-op programme list'],
      [-3, 'Check the IELTS result', 'done'],
    ],
    applications: [{ at: ['lakehaven', 'Bachelor of Commerce', ['draft'], -3] }],
  },
  {
    about: ['Kabir Malhotra', 'Delhi', UK, 'master', 'Website', 'qualified', -25],
    talks: [
      [-6, 'email', 'in', 'Sent his CV and asked about scholarships.'],
      [-5, 'email', 'out', 'Shared three finance courses and their deadlines.'],
    ],
    notes: [[-5, 'Three years at a bank. Needs to give two months of notice.']],
    tasks: [[-2, 'Chase the reference letter']],
  },
  {
    about: ['Fathima Rasheed', 'Kochi', 'Germany', 'master', 'Instagram', 'converted', -80],
    talks: [[-26, 'call', 'out', 'Application is in. Told her that decisions take about six weeks.']],
    tasks: [[-1, 'Ask Eichental for an update']],
    applications: [{ at: ['eichental', 'MSc Renewable Energy', ['draft', 'submitted'], -27] }],
  },
  {
    about: ['Siddharth Kulkarni', 'Pune', 'Canada', 'bachelor', 'Walk-in', 'converted', -120],
    talks: [[-7, 'meeting', 'in', 'Signed the visa forms. Biometrics are booked.']],
    tasks: [[3, 'Mock visa interview']],
    applications: [
      {
        at: ['lakehaven', 'BEng Mechanical Engineering', ['draft', 'submitted', 'offer_unconditional', 'accepted', 'visa_stage'], -7],
        requirements: [['Proof of funds', -1]],
      },
      { at: ['northmoor', 'BEng Mechanical Engineering', ['draft', 'submitted', 'withdrawn'], -30] },
    ],
  },
  {
    about: ['Ishita Banerjee', 'Kolkata', 'Australia', 'doctorate', 'Referral', 'contacted', -9],
    talks: [
      [-8, 'email', 'in', 'Looking for a funded PhD in marine biology.'],
      [-2, 'call', 'in', 'Has a draft proposal and two possible supervisors.'],
    ],
    tasks: [[1, 'Read the research proposal']],
  },
  {
    about: ['Tanvi Shah', 'Ahmedabad', UK, 'foundation', 'Education fair', 'contacted', -5],
    talks: [[-4, 'call', 'out', 'No answer. Left a message.']],
    tasks: [[2, 'Try her again']],
  },
  { about: ['Yash Srivastava', 'Lucknow', 'Canada', 'bachelor', 'Facebook', 'new', -1] },
  { about: ['Gurleen Sandhu', 'Chandigarh', 'Australia', 'master', 'Walk-in', 'new', -2] },
  { about: ['Nikhil Reddy', 'Hyderabad', 'United States', 'master', 'Website', 'new', -6] },
  {
    about: ['Sneha Kurian', 'Kochi', 'Ireland', 'master', 'Instagram', 'contacted', -33],
    talks: [[-30, 'call', 'out', 'Deciding between nursing and public health.']],
  },
  { about: ['Aditya Joshi', 'Pune', 'Germany', 'bachelor', 'Website', 'lost', -60], notes: [[-40, 'Took a place at a college in Pune.']] },
  {
    about: ['Zoya Siddiqui', 'Delhi', UK, 'master', 'Referral', 'converted', -260],
    applications: [{ at: ['northmoor', 'MA Journalism', [...OFFER, 'offer_unconditional', 'accepted', 'visa_stage', 'enrolled'], -95] }],
  },
  {
    owner: 'colleague',
    about: ['Manav Chawla', 'Delhi', UK, 'bachelor', 'Education fair', 'qualified', -14],
    talks: [[-1, 'message', 'in', 'Can we apply this week?']],
    tasks: [[-1, 'Collect his school marks']],
    applications: [{ at: ['northmoor', 'BSc Economics', ['draft', 'submitted'], -2] }],
  },
  { owner: 'colleague', about: ['Pooja Hegde', 'Bengaluru', 'Canada', 'master', 'Website', 'new', -3] },
  {
    owner: 'senior',
    about: ['Rhea Fernandes', 'Pune', 'Australia', 'master', 'Referral', 'contacted', -11],
    talks: [[-10, 'call', 'out', 'Will sit PTE next month.']],
  },
  { owner: 'deactivated', about: ['Danish Ansari', 'Lucknow', UK, 'bachelor', 'Facebook', 'new', -40] },
];
