export const TASK_ADVICE =
  'Go in pairs and in daylight, and favour no party. When you have finished, write how many people you reached and add a photo.';

/** What coordinators everywhere ask for, and what a volunteer writes when it is done. */
export const USUAL_TASKS = [
  { title: 'Voter card collection drive', points: 60, note: '21 people now have their cards.' },
  { title: 'Street light survey', points: 30, note: 'Nine of the 26 lights are out.' },
  { title: 'Civics talk at a school', points: 75, note: 'Two senior classes came.' },
  { title: 'Count the working boreholes', points: 35, note: 'Four work, and three do not.' },
  { title: 'Clear the blocked drains', points: 80, note: 'We filled 14 bags in a morning.' },
  { title: 'Share voter guides at the market', points: 40, note: 'All 150 guides have gone.' },
  { title: 'Visit elderly voters at home', points: 55, note: 'Six will need a lift on the day.' },
  { title: 'Check polling units for ramps', points: 45, note: 'Only one of five has a ramp.' },
  { title: 'Take notes at the council sitting', points: 65, note: 'The road budget was passed.' },
  { title: 'Phone and welcome new members', points: 20, note: 'I spoke to 12 of the 15.' },
  { title: 'Ask about waiting times at the clinic', points: 40, note: 'Most waited two hours.' },
  { title: 'Explain the ballot at the motor park', points: 25, note: 'About 30 drivers listened.' },
];
