import type { Phone } from './phone.ts';

export async function addPhotos(phone: Phone, photoCount: number) {
  await phone.getButton('Add photos').click();
  await phone.pickPhotos(phone.getButton('Choose from library'), photoCount);
}

export async function fillProjectDetails(phone: Phone, title: string) {
  await phone.getField('Title').fill(title);
  await phone.page.getByRole('radio', { name: 'Intermediate' }).click();
  await phone.getField('Needle size').fill('4.5');
}

export async function addTypedYarn(phone: Phone, unit = 'Yards') {
  await phone.getButton('Type a yarn').click();
  await phone.getButton('Color: Choose').click();
  await phone.page.getByRole('radio', { name: 'Rust' }).click();
  await phone.getButton('Use this color').click();
  await phone.page.getByRole('radio', { name: 'Worsted' }).click();
  await phone.page.getByRole('radio', { name: unit }).click();
  await phone.getField('Length used').fill('1,094');
  await phone.page.getByRole('radio', { name: '100% wool' }).click();
  await phone.getButton('Add yarn').click();
}
