import { createTextSchema } from '@creator/contracts/primitives';
import { multiplyMatrixByVector } from '../../../../../dev/fakes/device/multiplyMatrixByVector.ts';
import { summarizeTranscript } from './summarizeTranscript.ts';

const summarizeText = (transcript, locale = 'en-US', signal = undefined) =>
  summarizeTranscript({ multiplyMatrixByVector }, transcript, locale, signal);
const getSummary = async (transcript, locale) => (await summarizeText(transcript, locale)).summary;
const getTitle = async (transcript, locale) => (await summarizeText(transcript, locale)).title;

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
  ])('drops %s', async (_description, transcript, expectedSummary) => {
    expect(await getSummary(transcript)).toBe(expectedSummary);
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
    'Ask them to like, comment, and share.',
    'UM beat OSU in the rain.',
    'I got an A- at school.',
    'Is it cheap? No. Is it fast? No.',
    'I loved it (um, mostly).',
    'The U.S. tax year is not the same.',
    'www.notion.so is where I keep https://example.com/plan',
  ])('leaves "%s" unchanged', async (transcript) => {
    expect(await getSummary(transcript)).toBe(transcript);
  });

  it('drops the opening and closing words of unpunctuated speech', async () => {
    const transcript =
      'okay so um my toddler refused vegetables for six months and then we let her pick them at the store and now she eats broccoli every night so yeah';
    expect(await getSummary(transcript)).toMatch(/^My toddler refused vegetables .* broccoli every night\.$/);
  });

  it('rejects when it is aborted', async () => {
    const controller = new AbortController();
    const result = summarizeText('Skip the mat.', 'en-US', controller.signal);
    controller.abort(new Error('aborted'));
    await expect(result).rejects.toThrow('aborted');
  });

  it('treats CRLF like a line break', async () => {
    expect(await getSummary('skip the mat\r\n\r\nload the bar')).toBe('Skip the mat. Load the bar.');
  });

  it.each([
    ['es-ES', 'Bueno, eh, el agua a 100 grados quema el café.', 'El agua a 100 grados quema el café.'],
    ['de-DE', 'Also, ähm, ich stehe um 5 Uhr auf.', 'Ich stehe um 5 Uhr auf.'],
    ['pt-BR', 'Então, eu faço um treino por dia.', 'Eu faço um treino por dia.'],
    ['fr-FR', 'Euh, je cours le matin.', 'Je cours le matin.'],
    ['ja-JP', 'えーと、朝は走ります。あのー、3キロです', '朝は走ります。3キロです。'],
    ['is-IS', 'Ég tala um kaffi.', 'Ég tala um kaffi.'],
  ])('drops only the fillers of %s', async (locale, transcript, expectedSummary) => {
    expect(await getSummary(transcript, locale)).toBe(expectedSummary);
  });

  it.each([
    ['only fillers', 'um uh'],
    ['only emoji', '🔥'.repeat(5000)],
    ['one long word', 'a'.repeat(10_000)],
    ['unspaced Chinese', '深蹲之前不要拉伸'.repeat(500)],
    ['control characters', 'Skip\0 the \uD83D mat'],
  ])('can be sent for a transcript of %s', async (_description, transcript) => {
    expect(
      createTextSchema(800)
        .min(1)
        .safeParse(await getSummary(transcript)).error,
    ).toBeUndefined();
  });
});

describe('typed text', () => {
  it.each([
    ['list items that start alike', 'tent\ntent pegs', 'Tent. Tent pegs.'],
    [
      'repeated list items',
      'Day 1\nDo ten squats\nDay 2\nDo ten squats',
      'Day 1. Do ten squats. Day 2. Do ten squats.',
    ],
    ['a numbered list', '1. cook at home\n2. walk to work', '1) cook at home. 2) walk to work.'],
    [
      'a sentence that is wrapped',
      'Most people blame the flour for their dense bread, but the\nreal reason is a weak starter.',
      'Most people blame the flour for their dense bread, but the real reason is a weak starter.',
    ],
  ])('keeps %s', async (_description, transcript, expectedSummary) => {
    expect(await getSummary(transcript)).toBe(expectedSummary);
  });

  it('is titled by the heading of a list', async () => {
    expect(await getTitle('3 budget tips:\n- cook at home\n- cancel subscriptions')).toBe('3 budget tips');
  });

  it('is unchanged when it is in another language than the phone', async () => {
    const transcript =
      'Hoy quiero hablar sobre cómo ahorrar dinero en el supermercado primero haz una lista y luego compra marcas blancas porque son igual de buenas y cuestan mucho menos.';
    expect(await getSummary(transcript)).toBe(transcript);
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
  ])('drops %s', async (_description, transcript) => {
    expect(await getSummary(transcript)).toBe(idea);
  });

  it.each([
    ['a problem that is in progress', `My dinners are getting boring. ${idea}`],
    ['every sentence of a concise idea', 'I’m on the night shift. Blackout curtains help.'],
  ])('keeps %s', async (_description, transcript) => {
    expect(await getSummary(transcript)).toBe(transcript);
  });

  it('keeps the words after an interruption in unpunctuated speech', async () => {
    const transcript =
      'you can freeze ginger and grate it straight from the freezer and you never have to peel any of it hang on yeah and it lasts for six months';
    expect(await getSummary(transcript)).toMatch(/it lasts for six months\.$/i);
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
  ])('is the point after %s', async (_description, transcript, expectedTitle) => {
    expect(await getTitle(transcript)).toBe(expectedTitle);
  });

  it('is the announced topic', async () => {
    expect(await getTitle('It rained all day. Video idea. Why your sourdough is dense. Feed the starter.')).toBe(
      'Why your sourdough is dense',
    );
  });

  it('is one clause of a long sentence', async () => {
    const transcript = 'Everyone at my gym stretches for ten minutes, then wonders why the first set feels heavy.';
    expect(['Everyone at my gym stretches for ten minutes', 'Why the first set feels heavy']).toContain(
      await getTitle(transcript),
    );
  });

  it('skips a sentence that is unclear on its own', async () => {
    expect(await getTitle('It happened again this morning. Nobody wipes down the bench.')).toBe(
      'Nobody wipes down the bench',
    );
  });

  it.each([
    ['de-DE', 'Es regnet heute schon wieder. Videoidee. Warum dein Brot so dicht ist.', 'Warum dein Brot so dicht ist'],
    ['es-ES', 'Hola. Pues el agua hirviendo quema el café.', 'El agua hirviendo quema el café'],
    [
      'fr-FR',
      'Tout le monde rince ses pâtes mais la sauce ne tient plus du tout quand on enlève cet amidon.',
      'Tout le monde rince ses pâtes',
    ],
  ])('is found by the rules of %s', async (locale, transcript, expectedTitle) => {
    expect(await getTitle(transcript, locale)).toBe(expectedTitle);
  });

  it.each([
    ['Mac & cheese from 3 stores. Rank them blind with my kids.', /mac & cheese/i],
    ['I tried camping at -20°F last week. Show the frozen water bottle first.', /-20°F/],
  ])('keeps the symbol in "%s"', async (transcript, expectedPattern) => {
    expect(await getTitle(transcript)).toMatch(expectedPattern);
  });

  it('does not reverse the speaker’s opinion', async () => {
    const title = await getTitle('I don’t think you should buy a house in your twenties. Renting keeps you mobile.');
    expect(title).not.toMatch(/^(?:why )?you should buy/i);
  });

  it('keeps a question mark', async () => {
    expect(await getTitle('do you really need a belt?')).toBe('Do you really need a belt?');
  });

  it('is not cut inside an emoji', async () => {
    expect(await getTitle('🔥'.repeat(100))).toBe(`${'🔥'.repeat(39)}…`);
  });
});
