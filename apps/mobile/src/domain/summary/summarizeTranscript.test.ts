import { createTextSchema } from '@creator/contracts/primitives';
import { summarizeTranscript } from './summarizeTranscript.ts';

const getSummary = (transcript, locale = 'en-US') => summarizeTranscript(transcript, locale).summary;
const getTitle = (transcript) => summarizeTranscript(transcript, 'en-US').title;

describe('summary', () => {
  it.each([
    ['hesitations', 'Um, I do, uh, three sets.', 'I do three sets.'],
    ['a hesitation between sentences', 'Skip the mat. Um. Load the bar.', 'Skip the mat. Load the bar.'],
    ['parenthetical fillers', 'It is, like, the best lift, you know?', 'It is the best lift.'],
    ['stutters', 'I I was, I was str- stretching too long.', 'I was stretching too long.'],
    ['a restarted sentence', 'The best warm-up. The best warm-up is the lift.', 'The best warm-up is the lift.'],
    ['an abandoned sentence', 'You have to... You can skip the mat.', 'You can skip the mat.'],
    ['remarks about the recording', 'Is this recording? Okay. Skip the mat. That’s it.', 'Skip the mat.'],
    ['errands', 'Skip the mat. Oh, remind me to call the dentist.', 'Skip the mat.'],
    ['a repeated sentence', 'Skip the mat. Load the bar. Skip the mat.', 'Skip the mat. Load the bar.'],
  ])('drops %s', (_description, transcript, expectedSummary) => {
    expect(getSummary(transcript)).toBe(expectedSummary);
  });

  it.each([
    'I like two kinds of squat.',
    'Do you know your max?',
    'So many people skip legs.',
    'We split it fifty fifty in Bora Bora.',
    'Hold on to the bar for 30 seconds.',
    'Dr. Lee paid $1,250.50 for 2.5 hours.',
    'iPhone photos look flat.',
    'My coach told me so.',
  ])('leaves "%s" unchanged', (transcript) => {
    expect(getSummary(transcript)).toBe(transcript);
  });

  it('splits unpunctuated speech into sentences', () => {
    const transcript =
      'okay so um my toddler refused vegetables for six months and then we let her pick them at the store and now she eats broccoli every night so yeah';
    expect(getSummary(transcript)).toBe(
      'My toddler refused vegetables for six months. Then we let her pick them at the store. Now she eats broccoli every night.',
    );
  });

  it('splits unpunctuated speech before a noun phrase that has its own verb', () => {
    const transcript =
      'every small shop writes some vague line about passion and quality and it tells me nothing your bio should name the product and the town';
    expect(getSummary(transcript)).toMatch(/nothing\. Your bio should/);
  });

  it('treats CRLF like a line break', () => {
    expect(getSummary('skip the mat\r\n\r\nload the bar')).toBe('Skip the mat. Load the bar.');
  });

  it('keeps a late name and number when the memo does not fit', () => {
    const digressions = [...'abcdefghijklmnopqrstuvwxyz'].map(
      (letter) => `The aisle marked ${letter} was crowded again today.`,
    );
    const fact = 'Dana put twenty pounds on her squat.';
    expect(getSummary([...digressions, fact].join(' '))).toContain(fact);
  });

  it.each([
    ['es-ES', 'Bueno, eh, el agua a 100 grados quema el café.', 'El agua a 100 grados quema el café.'],
    ['de-DE', 'Also, ähm, ich stehe um 5 Uhr auf.', 'Ich stehe um 5 Uhr auf.'],
    ['pt-BR', 'Então, eu faço um treino por dia.', 'Eu faço um treino por dia.'],
    ['fr-FR', 'Euh, je cours le matin.', 'Je cours le matin.'],
    ['ja-JP', 'えーと、朝は走ります。あのー、3キロです', '朝は走ります。3キロです。'],
    ['is-IS', 'Ég tala um kaffi.', 'Ég tala um kaffi.'],
  ])('drops only the fillers of %s', (locale, transcript, expectedSummary) => {
    expect(getSummary(transcript, locale)).toBe(expectedSummary);
  });

  it.each([
    ['only fillers', 'um uh'],
    ['only emoji', '🔥'.repeat(5000)],
    ['one long word', 'a'.repeat(10_000)],
    ['unspaced Chinese', '深蹲之前不要拉伸'.repeat(500)],
    ['control characters', 'Skip\0 the \uD83D mat'],
  ])('can be sent for a transcript of %s', (_description, transcript) => {
    expect(createTextSchema(800).min(1).safeParse(getSummary(transcript)).error).toBeUndefined();
  });
});

describe('digressions', () => {
  const idea =
    'Rinsing pasta washes off the starch. That starch is what makes the sauce stick to it. Save a cup of the pasta water, and finish everything together in the pan for one minute.';

  it.each([
    ['the speaker’s location', `I’m just leaving the dentist. ${idea}`],
    ['talk about the memo', `Recording this before I forget. ${idea}`],
    ['an exclamation', `${idea} Whoa, that truck nearly hit me.`],
    ['an obligation', `${idea} I need to submit my expenses.`],
    ['an event in progress', `${idea} The library’s closing.`],
  ])('drops %s', (_description, transcript) => {
    expect(getSummary(transcript)).toBe(idea);
  });

  it.each([
    ['a remark that shares a keyword with the idea', `${idea} I need to buy better pasta.`],
    ['a problem that is in progress', `My dinners are getting boring. ${idea}`],
    ['the person whom the idea refers to', `I just left my aunt’s house. She ruins dinner. ${idea}`],
    ['every sentence of a concise idea', 'I’m on the night shift. Blackout curtains help.'],
  ])('keeps %s', (_description, transcript) => {
    expect(getSummary(transcript)).toBe(transcript);
  });

  it('keeps the words after an interruption in unpunctuated speech', () => {
    const transcript =
      'you can freeze ginger and grate it straight from the freezer and you never have to peel any of it hang on yeah and it lasts for six months';
    expect(getSummary(transcript)).toMatch(/any of it\. It lasts for six months\.$/);
  });
});

describe('title', () => {
  it.each([
    ['a plan', 'It rained. I want to do a quick video on cotton paper for beginners.', 'Cotton paper for beginners'],
    ['a conclusion', 'I shot a wedding there. So yeah, window light flatters faces.', 'Window light flatters faces'],
    ['an anecdote', 'I was grading last night. Only factors can be cancelled.', 'Only factors can be cancelled'],
    ['a filming note', 'I could show two pans. Cast iron survives dish soap.', 'Cast iron survives dish soap'],
    ['a framing phrase', 'Something I tell my team is that short passes win games.', 'Short passes win games'],
    ['a first clause', 'I was at the gym today and nobody wipes down the bench.', 'Nobody wipes down the bench'],
  ])('is the point after %s', (_description, transcript, expectedTitle) => {
    expect(getTitle(transcript)).toBe(expectedTitle);
  });

  it('is the announced topic', () => {
    expect(getTitle('It rained all day. Video idea. Why your sourdough is dense. Feed the starter.')).toBe(
      'Why your sourdough is dense',
    );
  });

  it('ends at a clause of a long sentence', () => {
    expect(getTitle('Everyone at my gym stretches for ten minutes, then wonders why the first set feels heavy.')).toBe(
      'Everyone at my gym stretches for ten minutes',
    );
  });

  it('skips a sentence that is unclear on its own', () => {
    expect(getTitle('It happened again this morning. Nobody wipes down the bench.')).toBe(
      'Nobody wipes down the bench',
    );
  });

  it('keeps a question mark', () => {
    expect(getTitle('do you really need a belt?')).toBe('Do you really need a belt?');
  });

  it('is not cut inside an emoji', () => {
    expect(getTitle('🔥'.repeat(100))).toBe(`${'🔥'.repeat(39)}…`);
  });
});
