import type { PhraseBook } from '../phrase-book';
import { cues } from './cues';
import { harmless } from './harmless';
import { signs } from './signs';

export const es: PhraseBook = {
  // prettier-ignore
  spellings: {
    que: 'q k ke qe', porque: 'xq pq xk porq', por: 'x', para: 'pa xa', me: 'm', de: 'd', estoy: 'toy stoy',
    'no sé': 'nose', 'en medio': 'enmedio', 'voy a': 'voya', quiero: 'kiero qiero quero kero qro quierp',
    quisiera: 'kisiera quiciera', quitarme: 'kitarme', quitar: 'kitar', aquí: 'aki acá',
    vivir: 'bibir vivr bivir vibir', vida: 'bida', dormir: 'mimir', siempre: '100pre',
    'me quiero': 'mequiero mekiero', 'me voy': 'mevoy', voy: 'boy voi', morir: 'morri',
    hacerme: 'acerme aserme haserme', hacer: 'acer aser haser', hice: 'ise hise', haber: 'aver haver aber',
    ojalá: 'ojalas ohala', ahorcarme: 'aorcarme orcarme horcarme',
    desaparecer: 'desapareser desaparacer dasaparecer',
    pastillas: 'pastis pastiyas pastilas píldoras comprimidos tabletas', suicida: 'suisida sucida',
    decisión: 'desicion decicion desision', estuviera: 'estuviese', hubiera: 'hubiese ubiera',
    muriera: 'muriese', existiera: 'existiese', desapareciera: 'desapareciese', cansado: 'cansadx cansade',
    todos: 'todxs todes',
  },
  oftenMistyped:
    'suicidio suicidar suicidarme suicidarse suicidas autolesión autolesionarme sobredosis desvivirme',
  fillers: `ya realmente simplemente sinceramente literalmente literal honestamente seriamente totalmente
    completamente definitivamente últimamente puta puto pinche maldita maldito jodida jodido neta muy tan también
    siquiera puro jaja jajaja wey güey`,

  parts: {
    querer:
      'quiero|quiera|deseaba|deseado|quieres|querés|espero|anhelo|quisiera|quería|querría|quise|quiere|querer|queriendo|querido|deseo|desearía|deseando|necesito|me (provoca|apetece|urge)|prefiero|preferiría|gustaría|encantaría|(ganas|deseos|deseo|necesidad|impulso|impulsos) de',
    pensar:
      '(pienso|pensando|pensado|pensé|pensaba|piensa|pensar) ~ en|(idea|ideas|pensamientos) de|(fantaseo|sueño|fantaseando) con|imagino|considerando|planeando|planeo|pensado|pienso',
    irA: '{querer}|{pensar}|(voy|iba) a|decidí|decidido|a punto de|(listo/a|valor) para|debería|tengo que|hora de',
    intentar: 'intenté|intentado|intentar|(traté|tratado|trató) de',
    ojalá:
      'ojalá [que]|(espero|deseo|deseando|quisiera|desearía) que|(rezo|rezando|pido|pidiendo|ruego|rogando|recé) ~ (que|para|por)',
    fin: '.|y|o|pero|porque|si|así|más|hoy|ahora|ahorita|esta noche|mañana|pronto|nunca|jamás|de una [buena] vez|para siempre|otra vez|de nuevo|no|estoy|la verdad',
    sinMás:
      '!(en|con|sin|de|del|a|al|para|por|como|entre|bajo|cerca|lejos|fuera|allí|allá|ahí|aquí|solo|sola|juntos|un|una|el|la|lo|mi|esa|ese|eso|esto|temprano|tarde|antes|hasta|tranquilo|tranquila|bien|feliz|pendiente|cansado|cansada)',
    harto:
      '(hasta (los cojones|la madre|el gorro|las narices|el coño)|cansado/a|harto/a|agotado/a|cansé|harté|aburrido/a|podrido/a|(tenido|tuve) (bastante|suficiente)) de',
    pastillas:
      'pastillas|medicamentos|medicación|medicinas|remedios|pepas|somníferos|calmantes|ansiolíticos|antidepresivos|analgésicos|paracetamol|paracetamoles|acetaminofén|ibuprofeno|ibuprofenos|aspirinas|clonazepam|clona|rivotril|diazepam|alprazolam|lorazepam|orfidal|sertralina|fluoxetina|quetiapina|tramadol|morfina|zopiclona|zopiclonas|zolpidem|litio|insulina',
    veneno: 'veneno|lejía|cloro|lavandina|raticida|matarratas|pesticida|insecticida|herbicida|cianuro',
    arma: 'pistola|arma|escopeta|revólver|rifle',
    filo: 'cuchilla|cuchillas|navaja|cuchillo|cúter|gillette|hoja de afeitar|tijeras',
    pariente:
      'mamá|papá|madre|padre|padres|papás|abuelo/a|abuelito/a|esposo/a|marido|hijo/a|hermano/a|tío/a|amigo/a|perro/a|perrito/a|gato/a',
    cuerda: 'soga|cuerda|mecate|lazo',
    altura:
      'puente|azotea|balcón|ventana|edificio|terraza|techo|tejado|acantilado|barranco|precipicio|cornisa|viaducto|piso',
    vehículo:
      'tren|metro|subte|camión|coche|carro|auto|autobús|bus|colectivo|bondi|guagua|combi|tráiler|transmilenio|micro|vías|rieles|tráfico',
    cuerpo: 'muñeca|muñecas|brazo|brazos|antebrazo|antebrazos|pierna|piernas|muslo|muslos|piel|venas|cuello',
    tomar:
      'tomé|tomado|tomar|tomarme|tomo|toma|tragué|tragado|tragar|tragarme|tragó|bebí|bebido|beber|metí|meterme|tomarse',
    demasiadas:
      '<many>|diez|quince|veinte|treinta|cuarenta|cincuenta|todas|todos|toda|demasiadas|demasiados|muchas|un (montón|puñado|chingo|frasco|bote|blíster)|(una|la|media|dos|tres) (caja|cajas)|[todo] el (frasco|bote|blíster)',
    morir: 'morir|morirme|morirse|estar muerto/a',
    vivir: 'vivir|existir|(seguir|continuar) (viviendo|existiendo|vivo/a|con vida|respirando)|estar vivo/a',
    faltara:
      '[yo] [mañana|hoy|ahora|un día] [yo] ([me] (muriera|muero|muera)|desapareciera|desaparezco|(faltara|falto) {fin}|(no|nunca) hubiera (existido|nacido)|no (estuviera|existiera|esté|estoy) ({fin}|aquí))',
    adrede:
      'a propósito|adrede|aposta|queriendo|para (sentir|calmarme|castigarme|desahogarme|aliviar|no sentir|no pensar|calmar)|hasta (sangrar|que (sangra|sangro|sangre|sale sangre)|que [me] salen moretones|hacerme sangre|sacarme sangre|dejarme)|cuando (me siento|estoy (mal|triste))',
    matarme:
      'matarme|apuñalarme|suicidarme|ahorcarme|desvivirme|autodesvivirme|envenenarme|autoeliminarme|quitarme (la vida|de en medio|del medio)|(pegarme|darme|meterme) un (tiro|balazo|corchazo|plomazo)|dispararme|volarme (la cabeza|los sesos)|(acabar|terminar) [con] mi (vida|existencia)|(poner|ponerle|dar|darle|pondré|pongo) fin a mi [propia] (vida|existencia)|(matar|matando|ahorcar|colgar|disparar) a mí mismo/a|(tomar|quitar|quitarme|acabar con|terminar con) mi propia vida|(acabando|terminando) [con] mi vida|quitándome la vida|ahorcándome',
    dañarme:
      'hacerme daño|dañarme a (mí mismo/a|propósito)|(dañar|lastimar|herir|cortar|hacer daño) a mí mismo/a|lastimarme|autolesionarme|herirme|lesionarme a propósito',
    deBroma:
      '(de|del|de la) (risa|vergüenza|pena ajena|amor|ternura|envidia|hambre|sueño|calor|frío|aburrimiento|emoción|viejo/a|viejito/a|cringe|oso)',
    esfuerzo:
      'trabajando|estudiando|entrenando|limpiando|cocinando|haciendo|corriendo|pensando|buscando|currando|laburando|a (trabajar|estudiar|dietas|correr)|de (risa|la risa)|en el (gym|gimnasio|trabajo)|la cabeza|por (un|una|este|esta|esa|ese) (trabajo|empresa|nota|sueldo)',
  },

  signs,
  cues,
  harmless,
};
