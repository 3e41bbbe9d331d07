import type { Catalogue } from '../catalogue';

export const journalImport: Catalogue['journalImport'] = {
  title: 'Importar',
  invitation: 'Trae tu historia contigo',
  howItWorks:
    'Elige una exportación de hasta {{megabytes}} MB. Se lee en este dispositivo y verás qué contiene antes de agregar nada.',
  apps: {
    daylio: {
      name: 'Daylio',
      how: 'Exporta tus entradas como CSV. No sirve una copia de seguridad ni un PDF.',
    },
    pixy: { name: 'Pixy', how: 'Exporta tus datos desde sus ajustes, como archivo JSON.' },
    remanso: { name: 'Remanso', how: 'Usa el archivo JSON que exportaste desde Ajustes.' },
  },
  choose: 'Elegir un archivo',
  chooseAnother: 'Elegir otro archivo',
  reading: 'Leyendo tu archivo',
  entries_one: '{{count, number}} registro',
  entries_other: '{{count, number}} registros',
  range: 'Del {{first}} al {{last}}',
  activitiesKept: 'Las actividades que no pasan a ser etiquetas se conservan en cada nota.',
  moods: {
    title: '¿Qué carita va con cada ánimo?',
    left_one: 'Falta la carita de {{count}} ánimo',
    left_other: 'Faltan las caritas de {{count}} ánimos',
  },
  leftOut: {
    columns: 'Estas columnas no son de Daylio y no se importarán: {{names}}',
    otherRecords:
      'Solo se importan los registros del diario. Las conversaciones, el plan de seguridad, los ejercicios, las comidas y las historias se quedan en el archivo.',
    lockedNotes_one: '{{count, number}} registro viene sin su nota, que no se pudo abrir al exportar.',
    lockedNotes_other:
      '{{count, number}} registros vienen sin sus notas, que no se pudieron abrir al exportar.',
  },
  skipped: {
    title: 'No se puede leer',
    count_one: '{{count, number}} fila no se puede leer y quedará fuera. Aparece más abajo.',
    count_other: '{{count, number}} filas no se pueden leer y quedarán fuera. Aparecen más abajo.',
    row: 'Fila {{number}}: {{reason}}',
    date: 'su fecha no existe o no está escrita como 2026-04-02',
    future: 'su fecha está en el futuro',
    time: 'su hora no existe o no está escrita como 13:00',
    mood: 'no tiene estado de ánimo',
    longNote: 'su nota pasa de {{limit, number}} caracteres',
    shape: 'sus campos no son los de un registro',
  },
  start_one: 'Importar {{count, number}} registro',
  start_other: 'Importar {{count, number}} registros',
  storing: 'Trayendo tus registros',
  progress: '{{done, number}} de {{total, number}}',
  stopped:
    'La importación se detuvo: puede que tu dispositivo esté lleno. Libera espacio y vuelve a importar. Nada se agregará dos veces.',
  added_one: 'Se agregó {{count, number}} registro',
  added_other: 'Se agregaron {{count, number}} registros',
  nothingNew: 'No hay nada nuevo que agregar',
  known_one: '{{count, number}} registro ya estaba en tu diario o lo habías eliminado aquí.',
  known_other: '{{count, number}} registros ya estaban en tu diario o los habías eliminado aquí.',
  openJournal: 'Abrir tu diario',
  refused: {
    tooLarge: 'Este archivo pasa de {{megabytes}} MB. Exporta un periodo más corto cada vez.',
    tooManyRows: 'Este archivo tiene más de {{rows, number}} filas. Exporta un periodo más corto cada vez.',
    tooManyMoods:
      'Este archivo tiene más de {{moodNames}} ánimos distintos; quizá se movieron sus columnas. Expórtalo de nuevo.',
    notText:
      'Este archivo no es texto UTF-8. Elige la exportación original en CSV o JSON, o guarda tu hoja como “CSV UTF-8”.',
    unknownFormat:
      'Esto no es una exportación de Daylio, Pixy ni Remanso. Un archivo de Daylio necesita las columnas full_date, time y mood.',
    brokenJson: 'Este archivo está dañado o incompleto. Expórtalo de nuevo.',
    brokenQuotes:
      'La fila {{detail}} tiene unas comillas sin cerrar. Corrígela o exporta el archivo de nuevo.',
    oldDaylio:
      'Este archivo tiene un formato antiguo de Daylio, sin la columna full_date. Actualiza Daylio y exporta de nuevo.',
    ambiguousDates:
      'En {{detail}} podría ir primero el día o el mes. Elige la exportación original o guarda las fechas como 2026-04-02.',
    newerExport: 'Este archivo viene de un Remanso más reciente. Actualiza la app e inténtalo de nuevo.',
    noEntries: 'Este archivo no tiene registros de diario.',
  },
};
