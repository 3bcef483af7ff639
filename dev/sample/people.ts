import { foldText, type Contact } from '@hourwell/core';
import type { Dice } from './Dice';

const origins = [
  ['Lena Felix Greta Moritz Annika Jürgen', 'Hoffmann Brandt Krüger Vogel Schäfer Neumann'],
  ['Katrin Paul Mia Lukas Charlotte Oskar', 'Albrecht Richter Seidel Winkler Böhm Lorenz'],
  ['İpek Emre Zeynep Can Defne Barış', 'Aydın Şahin Öztürk Kaya Güneş Arslan'],
  ['Olivia James Niamh Samuel Grace Declan', "Bennett O'Connor Whitfield Murray Clarke Hughes"],
  ['Lucía Mateo Inés Diego Camila Andrés', 'Navarro Ortega Muñoz Herrera Castillo Ibáñez'],
  ['Giulia Matteo Chiara Davide Elena Luca', 'Ferrari Conti Greco Romano Bellini Rinaldi'],
  ['Zofia Marek Agnieszka Piotr Ewa Łukasz', 'Nowak Mazur Wójcik Kaczmarek Król Zając'],
  ['Priya Arjun Meera Rohan Ananya Vikram', 'Nair Sharma Iyer Kapoor Banerjee Menon'],
  ['Amara Chidi Ngozi Emeka Adaeze Obinna', 'Okafor Eze Nwosu Obi Okeke Nnamdi'],
  ['Layla Omar Yasmin Karim Salma Tariq', 'Mansour Khalil Nasser Saleh Farouk Aziz'],
  ['Linh Minh Thảo Quang Mai Huy', 'Nguyen Tran Pham Hoang Vu Dang'],
  ['Freja Søren Ingrid Mikkel Astrid Emil', 'Dahl Holm Jørgensen Lund Berg Nygaard'],
  ['Chloé Mathis Margaux Étienne Léa Hugo', 'Moreau Lefèvre Girard Rousseau Blanc Perrin'],
  ['Oksana Taras Daryna Andriy Iryna Bohdan', 'Melnyk Shevchuk Bondar Tkachenko Koval Lysenko'],
].map(([given = '', family = '']) => ({ given: given.split(' '), family: family.split(' ') }));

export const clientNotes = [
  'Prefers a text message to a call.',
  'Referred by their family doctor.',
  'Needs the ground-floor room.',
  'Sessions in English.',
  'Works shifts, so confirm the day before.',
  'Sends invoices on to a private insurer.\nEach one must show the session dates.',
  'Do not leave voicemail.',
  'Comes by regional train and can be a few minutes late.',
];

export function inventName(dice: Dice): string {
  const { given, family } = dice.pick(origins);
  return `${dice.pick(given)} ${dice.pick(family)}`;
}

/** The numbers lie in ranges that Germany keeps unassigned for films. */
export function contactFor(name: string, serial: number): Contact {
  const digits = (count: number): string => String(serial).padStart(count, '0').slice(-count);
  return {
    name,
    phone: serial < 100 ? `+49 171 39200${digits(2)}` : `+49 30 23125${digits(3)}`,
    email: serial % 6 === 5 ? null : `${foldText(name).replace(/[^a-z]+/g, '.')}@example.test`,
  };
}
