import { buildTeam } from './builders';

/** The club's other team, which lends its players. Its 7 clashes with the first team's. */
export const buildJuniors = () =>
  buildTeam({
    name: 'Atlético Norte B',
    colour: '#2456D6',
    players: [
      { name: 'Biel Roca', number: 7, position: 'WING' },
      { name: 'Gael Ríos', number: 15, position: 'PIV' },
      { name: 'Unai Sola', number: 16, position: 'GK' },
      { name: 'Joel Prat', number: 18 },
      { name: 'Aitor Mas', number: 19, availability: 'injured' },
    ],
  });
