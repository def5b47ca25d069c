const NAMES = ['Álex Moreno', 'Hugo Peña', 'João da Costa'];
const SHIRTS = ['13 Álex Moreno', '4 Hugo Peña', '10 João da Costa'];
const IN_GOAL = ['Álex Moreno GK', 'Hugo Peña', 'João da Costa'];
const IN_FULL = [
  '13 Álex Moreno GK R 2011-04-25',
  '4 Hugo Peña DEF L 2011-02-03 captain',
  '10 João da Costa WING B 2010-12-01',
];

/** Lists as people keep them, with the players that each holds. */
// prettier-ignore
export const SHAPES = [
  ['bare names', 'Álex Moreno\nHugo Peña\nJoão da Costa', NAMES],
  ['lower case, double-spaced', 'álex moreno\r\n\r\nHugo peña\r\n\r\njoão da costa\r\n', NAMES],
  ['one line', 'Álex Moreno, Hugo Peña y João da Costa.', NAMES],
  ['one line without spaces', 'Álex Moreno,Hugo Peña,João da Costa', NAMES],
  ['one line with semicolons', 'Álex Moreno; Hugo Peña; João da Costa', NAMES],
  ['one line after a label', 'Squad for Sunday: 13 Álex Moreno, 4 Hugo Peña and 10 João da Costa', SHIRTS],
  ['one numbered line', '1. Álex Moreno 2. Hugo Peña 3. João da Costa', NAMES],
  ['one line with slashes', 'Álex Moreno / Hugo Peña / João da Costa', NAMES],
  ['several to a line', 'Álex, Hugo, João\nNico, Dani', ['Álex', 'Hugo', 'João', 'Nico', 'Dani']],
  ['bullets under a title', '*Atlético Norte*\n• Álex Moreno\n- Hugo Peña\n* _João da Costa_\n\nMarta', NAMES],
  ['a chat’s own numbering', '\u200e1.\u2060 \u2060Álex\u00a0Moreno\n 2.\u2060 \u2060@\u2068Hugo Pen\u0303a\u2069\n3) João da Costa\n4.\n5-', NAMES],
  ['emoji', '⚽ CONVOCATORIA ⚽\n1️⃣ Álex Moreno 🧤\n2️⃣Hugo Peña ✅\n3️⃣ João da Costa 👍🏽🇵🇹', IN_GOAL],
  ['key caps as shirts', '1️⃣3️⃣ Álex Moreno\n4️⃣ 𝐇𝐮𝐠𝐨 Peña\n🔟 João da Costa', SHIRTS],
  ['copied messages', '[9/1/27, 19:02] Marta: Álex Moreno\n[19:03, 09/01/2027] +34 600 111 222: Hugo Peña\n9/1/27, 7:04 pm - Marta Gil: João da Costa', NAMES],
  ['a call-up', 'Buenas!\nDomingo 10:30\nPabellón Norte\n\nPorteros\n1- Álex Moreno\n\n1- Hugo Peña llega tarde\n2- João da Costa (duda)\n\nGracias a todos', IN_GOAL],
  ['labels', 'Guarda-redes: Álex Moreno\nAlas: Hugo Peña e João da Costa\nTreinador: Vasco Reis', ['Álex Moreno GK', 'Hugo Peña WING', 'João da Costa WING']],
  ['a captain named below', 'Álex Moreno\nHugo Peña\n\nCaptain: Hugo\nStaff:\nVasco Reis', ['Álex Moreno', 'Hugo Peña captain']],
  ['shirts after names', 'Álex Moreno (13)\nHugo Peña - nº 4\nJoão da Costa 10', SHIRTS],
  ['an order and shirts', '1. Álex Moreno #13\n2. Hugo Peña, 4, +34 600 111 222\n3. João da Costa – camisa 10', SHIRTS],
  ['contacts', '13 Álex Moreno 600 111 222\n4 Hugo Peña hugo4@example.com\nJoão da Costa 10 912345678', SHIRTS],
  ['ages', '13 Álex Moreno, 14 años\n4 Hugo Peña (15 years old)\n10 João da Costa 2011', SHIRTS],
  ['a register', '13 MORENO, ÁLEX\n4 PEÑA,HUGO\n10 DA COSTA, João', SHIRTS],
  ['everything on a line', 'GK 13 Álex Moreno, right foot, 25/04/2011\n4 Hugo Peña (C) cierre zurdo 3/2/11\n10 João da Costa - ala esquerdo - ambidestro - 1 de dezembro de 2010', IN_FULL],
  ['names that are other words', 'Juan Portero\nDani C\nDomingo Sanz\nTJ McKay\nMª José O\'NEIL\nМаксим Орлов', ['Juan Portero', 'Dani C', 'Domingo Sanz', 'TJ McKay', 'Mª José O\'Neil', 'Максим Орлов']],
  ['remarks without punctuation', '1. Álex Moreno sale antes\n2. Hugo Peña away this week\n3. João da Costa R$ 20', NAMES],
  ['a remark after a comma', '1. Álex Moreno\n2. Hugo Peña, Dani’s cousin\n3. João da Costa', NAMES],
  ['a web page’s roster', '13\nÁlex Moreno\nPortero\n4\nHugo Peña\nCierre', ['13 Álex Moreno GK', '4 Hugo Peña DEF']],
  ['names under no heading', 'Dorsal;;Puesto\n1,3E+01;Álex Moreno 2;\n4,00;Hugo Peña;\nnº 10;João da Costa;', SHIRTS],
  ['a status before names under an unknown heading', 'Dorsal;Situación;Futbolista;Puesto\n13;Activo;Álex Moreno;\n4;Activo;Hugo Peña;\n10;Activo;João da Costa;', SHIRTS],
  ['a club before names, without headings', 'Atlético Norte\t13\tÁlex Moreno\nAtlético Norte\t4\tHugo Peña\nAtlético Norte\t10\tJoão da Costa', SHIRTS],
  ['a status and no names', 'Dorsal;Puesto;Situación\n13;Portero;Activo\n4;Cierre;Activo\n10;Ala;Activo', []],
  ['an unclosed quote', 'Name,Shirt\n"Álex Moreno,13\nHugo Peña,4\nJoão da Costa,10', SHIRTS],
  ['one column', 'Nombre y apellidos\n"Moreno, Álex"\n"Peña, Hugo"\n"da Costa, João"', NAMES],
  ['cells without headings', '1\tÁlex\tMoreno\t15\t13\n2\tHugo\tPeña\t15\t4\n3\tJoão\tda Costa\t16\t10', SHIRTS],
  ['a CSV without headings', '13,Álex Moreno,Marta Gil\n4,Hugo Peña,Eva Sanz\n10,João da Costa,', SHIRTS],
  ['an English export', '#,Player Name,Parent Name,Shirt Size,Shirt No.,Pos,Preferred foot,D.O.B.,Captain?\n1,"Moreno, Álex",Marta Gil,12,13.0,GK,R,4/25/2011,FALSE\n2,"Peña, Hugo",Eva Sanz,14,04,Defender,left,2/3/2011,TRUE\n3,"da Costa, João",,14,#10,Left wing,Either,"Dec 1, 2010",\n4,Vasco Reis,,,,Goalkeeper coach,,,\nTotal,3,,,,,,,', IN_FULL],
  ['a Spanish export', '\ufeffsep=;\r\nPlantilla 2026/27;;;\r\n;;;\r\nN.º;Primer apellido;Segundo apellido;Nombre;Demarcación;Pierna hábil;F. Nac.;Capitán;Nº licencia\r\n13;MORENO;;ÁLEX;Portero;Diestro;25-abr-11;;31\r\n4;PEÑA;-;HUGO;Cierre;Zurdo;03.02.2011;Sí;32\r\n10;DA;COSTA;JOÃO;Ala-Pívot;Ambas;40513;No;33\r\n', IN_FULL],
  ['a Portuguese form', 'Carimbo de data/hora\tNome completo do atleta\tApelido\tNúmero da camisa\tPosição\tPé dominante\tData de nascimento\tNome do responsável\n01/09/2026 10:00\tÁlex Moreno\tMoreno\t13\tGoleiro\tDestro\t2011-04-25\tMarta\n01/09/2026 10:05\tHugo Peña (C)\tHuguinho\t4\tFixo\tE\t2011-02-03 00:00:00\tEva\n02/09/2026 11:00\tJoão da Costa\t\t10\tAla direita\tD/E\t20101201\tRita', IN_FULL],
  ['sections in a table', 'Dorsal;Jugador/a\nPorteros;\n13;Álex Moreno\nJugadores de campo;\nDorsal;Jugador/a\n4;Hugo Peña', ['13 Álex Moreno GK', '4 Hugo Peña']],
  ['a table drawn with bars', '| No | Name |\n|---|---|\n| 13 | Álex Moreno |\n| 4 | Hugo Peña |\n| 10 | João da Costa |', SHIRTS],
];
