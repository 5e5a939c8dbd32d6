import { adoptDrafts } from './adopted-drafts';
import { BLANK_DRAFT } from './check-in';

const DATE = '2027-03-10';
const draft = (grateful1, grateful2, grateful3) => ({
  ...BLANK_DRAFT,
  grateful1,
  grateful2,
  grateful3,
});

test('a restore sets aside short answers that merely occur inside longer ones, and no line that was carried on', () => {
  const finished = {
    date: DATE,
    complete: true,
    draft: draft('my team', 'the train', 'A slow breakfast'),
  };
  const { spare } = adoptDrafts({ [DATE]: draft('tea', 'rain', 'A slow') }, {}, [finished]);
  expect(spare.map(({ text }) => text)).toEqual(['tea\nrain']);
});
