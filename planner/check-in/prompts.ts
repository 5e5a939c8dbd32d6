import { DAY, type IsoDate, utcMidnight } from '../day/day';
import type { Lines } from './check-in';

// One of each kind a day. No list comes round within a month, and their lengths vary the mix.
const PEOPLE = [
  'Someone who made yesterday easier',
  'A voice you like to hear',
  'A kindness you did not ask for',
  'Someone who taught you something',
  'A person you can be quiet with',
  'Who made you laugh lately?',
  'Someone whose work you rely on',
  'An old friend, near or far',
  'A neighbour you are glad of',
  'Someone who listens well',
  'A stranger who was kind',
  'Who believed in you early on?',
  'Someone you could call at night',
  'A person who tells you the truth',
  'Someone who fed you',
  'An animal you have known',
  'Who was patient with you?',
  'Someone who remembered',
  'A colleague who helps',
  'A writer or singer you love',
  'Someone who forgave you',
  'Who is glad when you arrive?',
  'A child who surprised you',
  'Someone older who cared for you',
  'A message you were happy to get',
  'Someone who gave you a chance',
  'Who keeps your street running?',
  'A person you can be silly with',
  'Someone who looks after your health',
  'Who shared something with you?',
  'A friend you made by accident',
];

const SENSES = [
  'Something you can see from here',
  'A taste you keep going back to',
  'A small comfort at home',
  'A sound that settles you',
  'Something your body does well',
  'A place where you breathe easier',
  'What is good about this season?',
  'An ordinary thing that just works',
  'A bit of nature you noticed',
  'A smell that feels like home',
  'The light at this hour',
  'Something soft within reach',
  'A song you never tire of',
  'A tool that fits your hand',
  'The first sip of the day',
  'A tree you often pass',
  'Something you like to wear',
  'A corner where you like to sit',
  'A colour that lifts you',
  'What did you enjoy eating lately?',
  'A walk you know by heart',
  'Weather you are fond of',
  'A book that stayed with you',
  'Something warm',
  'An object with a story',
  'A view you can picture',
  'What helps you rest?',
  'Something growing nearby',
  'A shop or café you like',
  'Something clean and in its place',
  'A picture you like to look at',
  'Something that was mended',
];

const MOMENTS = [
  'A moment worth keeping',
  'A worry that came to nothing',
  'Something you once wished for',
  'What went better than expected?',
  'A choice you are glad you made',
  'Something hard that is behind you',
  'A thing you know how to do now',
  'A small thing you finished',
  'What did you learn this week?',
  'A time you were brave',
  'A habit that serves you',
  'A mistake that taught you',
  'A piece of good luck',
  'Something that is getting easier',
  'A journey you still think about',
  'What made yesterday good?',
  'A time you could help',
  'A freedom you have',
  'A talk that did you good',
  'Something you no longer need',
  'A happy day from long ago',
  'A promise you kept',
  'What are you quietly proud of?',
  'A fresh start you were given',
  'Advice that proved right',
  'An hour that was well spent',
  'A change that turned out well',
  'Something you have enough of',
  'A surprise you enjoyed',
  'A no that you are glad you said',
  'What still makes you curious?',
  'A tradition you like to keep',
  'A wait that was worth it',
  'A problem that solved itself',
  'Something you made yourself',
];

const AHEAD = [
  'A person you will get to see',
  'Something good to eat or drink',
  'A few minutes that are all yours',
  'Work you are curious about',
  'Somewhere you will get to go',
  'How you will end the day',
  'A talk you want to have',
  'Something you will get to finish',
  'A moment out of doors',
  'Something to listen to',
  'A chance to move your body',
  'Something new to try',
  'A break you will enjoy',
  'Someone you could surprise',
  'What will make you smile?',
  'Something to read or watch',
  'The best part of the afternoon',
  'Something you will make',
  'A thing you want to find out',
  'Coming home to something',
  'A quiet stretch of the day',
  'A meal with someone',
  'A small treat you have earned',
  'Something you are good at',
  'What would make today good?',
  'A message you want to send',
  'A first step on something',
  'A bit of play',
  'Something on the way there',
  'A chance to be useful',
  'The next hour',
];

/** The item whose turn it is on this date. */
export function ofTheDay(items: readonly string[], date: IsoDate): string {
  return items[Math.abs(utcMidnight(date).getTime() / DAY) % items.length] ?? '';
}

/** The day's placeholders. They are only ever shown, never saved. */
export function promptsFor(date: IsoDate): Lines {
  const turn = (prompts: string[]): string => ofTheDay(prompts, date).replace(/\w$/, '$&…');
  return {
    grateful1: turn(PEOPLE),
    grateful2: turn(SENSES),
    grateful3: turn(MOMENTS),
    excitement: turn(AHEAD),
  };
}

export function greetingAt(minutesIntoDay: number): string {
  const hour = minutesIntoDay / 60;
  if (hour < 4) return 'Hello';
  if (hour < 12) return 'Good morning';
  return hour < 18 ? 'Good afternoon' : 'Good evening';
}
