import { press, typeText } from './actions';

export async function askQuestion(question: string) {
  await typeText('Question', question);
  await press('Send question');
}
