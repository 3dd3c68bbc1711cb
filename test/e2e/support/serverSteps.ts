import type { AppDriver } from './AppDriver';

interface Login {
  host: string;
  port: number;
  username: string;
  password: string;
}

/** Opens the form from the Servers tab and fills it. */
export async function fillServerForm(app: AppDriver, name: string, { host, port, username, password }: Login) {
  await app.pressButton('New server');
  await app.fillField('Display name', name);
  await app.fillField('Host', host);
  await app.fillField('Port', String(port));
  await app.fillField('Username', username);
  await app.fillField('Password', password);
}

export async function addServer(app: AppDriver, name: string, login: Login) {
  await fillServerForm(app, name, login);
  await app.pressButton('Save');
}

export async function openServerMenu(app: AppDriver, name: string) {
  await app.page.getByRole('button', { name }).click({ delay: 900 });
}

export async function swipeServer(app: AppDriver, name: string) {
  const { mouse } = app.page;
  const box = await app.page.getByRole('button', { name }).boundingBox();
  if (!box) throw new Error(`Server card ${name} is not visible`);
  await mouse.move(box.x + box.width - 30, box.y + box.height / 2);
  await mouse.down();
  await mouse.move(box.x + 40, box.y + box.height / 2, { steps: 8 });
  await mouse.up();
}
