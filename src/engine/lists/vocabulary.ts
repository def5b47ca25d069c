import type { Player, Position } from '../../domain/team';

// The words of English, Spanish and Portuguese lists, in lower case and without accents.

const setOf = (words: string) => new Set(words.trim().split(/\s+/));

const meanings = <Meaning extends string>(table: Record<Meaning, string>) =>
  new Map(
    (Object.keys(table) as Meaning[]).flatMap(meaning =>
      [...setOf(table[meaning])].map(word => [word, meaning] as const),
    ),
  );

export const POSITION_WORDS = meanings<Position>({
  GK: `g gk gks goalkeeper goalkeepers keeper keepers goalie goalies goal
    por pt portero porteros portera porteras arquero arqueros arquera arq guardameta
    gr gol goleiro goleiros goleira goleiras redes baliza porteria`,
  DEF: `def df cb defender defenders defence defense cierre cierres cie defensa defensas defensor
    libero ultimo fixo fixos fixa fixas fix fx defesa defesas zagueiro zagueiros beque`,
  WING: `w lw rw wing wings winger wingers midfielder midfielders midfield mid mf
    ad ae ala alas lateral laterales laterais extremo extremos`,
  PIV: `piv pv pivot pivots pivote pivotes pivo pivos forward forwards st fw fwd striker strikers
    attack attacker attackers delantero delanteros delantera avancado avancados atacante atacantes`,
});

type Foot = NonNullable<Player['foot']>;

/** These mean a foot wherever they stand. */
export const FOOTED_WORDS = meanings<Foot>({
  L: 'lefty zurdo zurda canhoto canhota esquerdino esquerdina',
  R: 'diestro diestra destro destra',
  B: 'ambidextrous ambidiestro ambidiestra ambidextro ambidestro ambidestra',
});

/** These mean a foot only beside a word for one: "ala esquerdo" is a side of the court. */
export const SIDE_WORDS = meanings<Foot>({
  L: 'l left i izq izqdo izqda izdo izda izquierdo izquierda e esq esquerdo esquerda',
  R: 'r right d der dcho dcha derecho derecha dir drt dto direito direita',
  B: 'b both either two a amb ambos ambas dos dois',
});

export const FOOT_WORDS = setOf(
  'foot feet footed pie pies pierna piernas pe pes perna',
);

export const CAPTAIN_WORDS = setOf(
  'c cap cpt capt capi captain skipper capitan capitana capitao capita',
);

export const STAFF_WORDS = setOf(`
  coach coaches coaching manager assistant physio staff trainer referee parent parents mr mrs
  entrenador entrenadora entrenadores delegado delegada delegados mister dt fisio
  fisioterapeuta preparador ayudante utillero arbitro tecnico tecnica tecnicos profe
  treinador treinadora treinadores adjunto auxiliar massagista diretor dirigente prof professor professora`);

/** Words for players that name no position. */
export const GROUP_WORDS = setOf(`
  player players squad roster team outfield starters starting five sub subs substitutes reserves
  bench guests universal uni utility name names
  jugador jugadora jugadores jugadoras plantilla equipo titular titulares suplente suplentes
  banquillo cambios convocados convocadas invitados campo pista nombre nombres universales
  jogador jogadora jogadores jogadoras atleta atletas plantel elenco equipa equipe reserva
  reservas avulsos mensalistas banco linha convidados nome nomes universais`);

/** Lower case inside a name. */
export const PARTICLES = setOf(
  'de del la las los y i da das do dos e di van von der den bin el al',
);

/** Words that go with the ones above, and add nothing. */
export const FILLER_WORDS = setOf(
  'the our and or in head de del do nas y o e ou guarda cuerpo comissao segundo fisico',
);

export const YES_WORDS = setOf(
  'y yes true x 1 s si sim v verdadero verdadeiro',
);

/** A line that has one of these where its name would be is about something else. */
export const NOTICE_WORDS = setOf(`
  hi hello hey thanks thank cheers please everyone guys lads folks morning evening luck lets
  match game fixture training kickoff kick kit kits shirts bibs venue meet meeting list lineup
  squad team roster players total vs versus against time date league cup tournament season
  futsal football fc sports centre center arena gym home away bring reminder message omitted
  monday tuesday wednesday thursday friday saturday sunday today tomorrow tonight the we you your
  ko four subs need school shorts socks year anyone me
  tues wed thurs fri sat who january february september october november december
  hola buenas buenos gracias chicos chicas todos saludos vamos partido entreno entrenamiento
  convocatoria convocados plantilla equipo jugadores lista listado hora lugar fecha pabellon
  polideportivo equipacion camiseta jornada liga copa torneo temporada futbol club cd cf fs contra rival
  quedamos traer traed nos mensaje lunes martes miercoles jueves viernes sabado hoy manana
  saludo favor faltan alineacion cuarteto pagos colegio alguien yo
  sab quien enero febrero septiembre octubre noviembre diciembre
  ola bom boa obrigado obrigada pessoal malta galera valeu abraco bora jogo treino convocacao
  plantel equipa elenco jogadores horario local data pavilhao ginasio quadra equipamento
  uniforme torneio taca epoca futebol clube pelada pix valor adversario levar mensagem
  concentracao escalacao quarteto chegar confirmem faltam escola att cumprimentos alguem eu
  feira terca sexta hoje amanha quem fevereiro setembro outubro novembro dezembro
  prebenjamin benjamins alevin infantil cadete juvenil iniciados infantis juvenis juniores seniores`);

/** A name ends before one of these, and the rest is a remark. */
export const REMARK_WORDS = setOf(`
  is has cant cannot wont might maybe not no yes ok out off if at only late arriving arrives coming
  leaving injured ill sick absent paid pd confirmed tbc new trial guest vice unavailable suspended
  as available owes owed cash born until after before with from for this
  llega llego llegara tarde viene voy va si duda lesionado lesionada lesionados sancionado baja
  bajas pagado confirmado confirmada confirmados ausente ausentes invitado nuevo quizas solo
  falta debe bizum descansa descansan suben nacido nacida dni sale antes despues hasta con para que
  chego chega vou vai nao sim talvez atrasado duvida machucado castigado pago pg convidado novo
  deve mbway nascido nascida rg cpf nif sai depois ate com`);

/** "Março" keeps its cedilla, since Marco plays. */
export const MONTHS = [
  'jan january ene enero janeiro',
  'feb february febrero fev fevereiro',
  'mar march marzo março',
  'apr april abr abril',
  'may mayo mai maio',
  'jun june junio junho',
  'jul july julio julho',
  'aug august ago agosto',
  'sep sept september septiembre set setembro',
  'oct october octubre out outubro',
  'nov november noviembre novembro',
  'dec december dic diciembre dez dezembro',
].map(setOf);
