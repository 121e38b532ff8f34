import type { Script } from './script';

export const EUROPEAN: Script[] = [
  {
    title: 'La Sobremesa',
    category: 'Arts',
    language: 'es',
    host: ['Lucía Ibáñez', 'lucia'],
    weeklyListens: 75,
    description: 'Lo que se cuenta cuando ya nadie come y nadie se levanta: recetas, familias y algún secreto.',
    episodes: [
      ['¿Con cebolla o sin cebolla?', 'Dos hermanos, una tortilla y treinta años de discusión.'],
      ['El cuaderno de la abuela', 'Cómo leer una receta que solo dice «harina, la que admita».'],
      ['Café para uno', 'En defensa de comer a solas y sin prisa.'],
    ],
  },
  {
    title: 'Mots Voyageurs',
    category: 'Education',
    language: 'fr',
    host: ['Élodie Marchand', 'elodie'],
    weeklyListens: 25,
    description: 'Chaque semaine, un mot de tous les jours et le long chemin qu’il a fait pour arriver jusqu’à nous.',
    episodes: [
      ['Pyjama', 'Parti de Perse, passé par l’Inde, arrivé au lit.'],
      ['Zéro et chiffre', 'Deux mots pour un même ancêtre, qui voulait dire « vide ».'],
      ['Abricot', 'Un tour complet de la Méditerranée en sept lettres.'],
    ],
  },
];
