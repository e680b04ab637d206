import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { setStringAsync } from 'expo-clipboard';
import { renderApp } from '@/test/app';
import { answerStream, backend, refusal } from '@/test/backend';
import { sample, STORAGE_V1 } from '@/test/sample';
import { onSampleMorning, settle } from '@/test/store';

onSampleMorning();

const ASK = 'POST /threads/:id/messages';
const pass = (ms?: number) => act(() => settle(ms));
const button = (name) => screen.getByRole('button', { name });
const press = (name) => (fireEvent.press(button(name)), pass());
const type = (text) => fireEvent.changeText(screen.getByLabelText('Your question'), text);

let stream: ReturnType<typeof answerStream>;
beforeEach(() => backend.on(ASK, (call) => (stream = answerStream(call)).reply));

async function open(url) {
  renderApp(url);
  await pass();
  await pass();
}

async function openNewChat() {
  await open('/ask');
  await press('New question');
}

function serveThread(messages = sample.messages) {
  backend.on('GET /threads', () => ({ threads: [sample.thread], next: null }));
  backend.on('GET /threads/:id/messages', () => ({ messages, next: null }));
}

test('an answer streams in, shows its evidence and source, and its chip asks', async () => {
  await openNewChat();
  backend.withholdThreads();
  type('  Should I move? ');
  await press('Send');
  expect(screen.getByLabelText('Reading the chart…')).toBeTruthy();

  stream.send('delta', { text: '**Yes, in Mar' });
  await pass();
  expect(screen.getByText('Yes, in Mar')).toBeTruthy();
  stream.send('delta', { text: 'ch.**' });
  stream.done();
  await pass();

  expect(screen.getByText('AI')).toBeTruthy();
  await press('Why this answer');
  expect(screen.getByText('Jupiter helps.')).toBeTruthy();
  await press('Copy answer');
  expect(setStringAsync).toHaveBeenCalledWith('Yes, in March.');
  await press('And next month?');
  expect(backend.callsTo(ASK).map(({ body }) => body.text)).toEqual(['Should I move?', 'And next month?']);
});

test('finished answers are not drawn again while another streams', async () => {
  serveThread();
  await open(`/chat/${sample.thread.id}`);
  type('And then?');
  await press('Send');
  const finished = () => screen.getAllByTestId('answer')[0].props;
  const before = finished();
  for (let piece = 0; piece < 20; piece++) {
    stream.send('delta', { text: 'more ' });
    await pass(1);
  }
  expect(screen.getByText(/^(more ?){20}$/)).toBeTruthy();
  expect(finished()).toBe(before);
});

test('the limit counts characters as the backend does', async () => {
  await openNewChat();
  type('🌙'.repeat(1000));
  expect(screen.getByText('1,000 / 1,000')).toBeTruthy();
  expect(button('Send')).toBeEnabled();
  type('🌙'.repeat(1001));
  expect(screen.getByText('Too long: 1,001 / 1,000')).toBeTruthy();
  expect(button('Send')).toBeDisabled();
});

test('only the daily limit says to try tomorrow, and the draft survives', async () => {
  await openNewChat();
  backend.on(ASK, () => refusal('rate_limited'));
  type('Should I move?');
  await press('Send');
  expect(screen.queryByText(/tomorrow/)).toBeNull();
  backend.on(ASK, () => refusal('daily_limit'));
  await press('Send');
  expect(screen.getByText('Daily limit reached, try tomorrow')).toBeTruthy();
  expect(screen.getByDisplayValue('Should I move?')).toBeTruthy();
});

test("a child's starters are not about jobs, love or money", async () => {
  backend.profiles = [{ ...sample.self, birthDate: '2015-03-01' }];
  await openNewChat();
  expect(button(/studies/)).toBeTruthy();
  expect(screen.queryByText(/job|love|financ/)).toBeNull();
});

test("a question about a relative is one tap from that relative's chart", async () => {
  const [question, answer] = sample.messages;
  serveThread([question, { ...answer, askOnProfileId: sample.relative.id }]);
  await open(`/chat/${sample.thread.id}`);
  await press('Ask this on the chart of Rahul');
  expect(backend.callsTo(ASK)[0].body).toMatchObject({ profileId: sample.relative.id, text: question.text });
});

test('an answer that the backend never finishes ends in Retry', async () => {
  const [question, answer] = sample.messages;
  serveThread([question, { ...answer, text: '', status: 'streaming' }]);
  await open(`/chat/${sample.thread.id}`);
  expect(screen.getByLabelText('Reading the chart…')).toBeTruthy();
  await pass(36_000);
  expect(screen.getByText("Couldn't get an answer")).toBeTruthy();
  await press('Retry');
  expect(backend.callsTo(ASK)[0].body.id).toBe(question.id);
});

test('a stored thread is readable offline, with asking paused', async () => {
  await AsyncStorage.multiSet(STORAGE_V1);
  backend.reachable = false;
  await open(`/chat/${sample.thread.id}`);
  expect(screen.getByText('Should I accept the job offer?')).toBeTruthy();
  expect(screen.getByText(/You are offline/)).toBeTruthy();
  expect(button(sample.messages[1].followUps[0])).toBeDisabled();
});

test('a screen reader deletes a thread through its action, after a confirmation', async () => {
  serveThread();
  backend.on('DELETE /threads/:id', () => null);
  await open('/ask');
  fireEvent(button(/^Should I accept/), 'accessibilityAction', { nativeEvent: { actionName: 'delete' } });
  expect(backend.callsTo('DELETE /threads/:id')).toEqual([]);
  await press('Delete');
  expect(screen.getByText('No questions yet')).toBeTruthy();
});
