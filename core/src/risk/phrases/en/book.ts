import type { PhraseBook } from '../phrase-book';
import { cues } from './cues';
import { harmless } from './harmless';
import { signs } from './signs';

export const en: PhraseBook = {
  // prettier-ignore
  spellings: {
    'i am': "I'm iam", 'i have': "I've", 'i would': "I'd", 'i will': "I'll", 'i am going to': 'imma ima',
    'he is': "he's", 'she is': "she's", 'it is': "it's", 'that is': "that's", 'there is': "there's",
    'what is': "what's wats", 'they are': "they're", 'you are': "you're", 'life is': "life's",
    'tonight is': "tonight's", 'today is': "today's", 'everyone is': "everyone's everybody's",
    'everything is': "everything's", 'they would': "they'd", 'you would': "you'd", 'he would': "he'd",
    'it would': "it'd", 'they will': "they'll", 'you will': "you'll", 'it will': "it'll",
    'do not': "don't dnt dun", 'does not': "doesn't", 'did not': "didn't",
    'can not': "can't cannot cnt cannae", 'will not': "won't shan't", 'would not': "wouldn't",
    'could not': "couldn't", 'should not': "shouldn't", 'is not': "isn't", 'was not': "wasn't",
    'were not': "weren't", 'are not': "aren't", not: "ain't", 'have not': "haven't", 'has not': "hasn't",
    'had not': "hadn't", 'should have': "should've shoulda", 'would have': "would've",
    'i do not know': 'idk dunno', 'want to': 'wanna wana wanta', 'going to': 'gonna gunna gona finna',
    'got to': 'gotta', 'trying to': 'tryna', 'about to': 'boutta', 'no one': 'nobody noone no1',
    'no one is': "nobody's", be: 'b', 'right now': 'rn', 'self harm': 'selfharm',
    'self harming': 'selfharming', 'self harmed': 'selfharmed', 'kill myself': 'killmyself',
    everyone: 'everybody every1', anyone: 'anybody', someone: 'somebody', about: 'abt bout',
    because: 'cuz coz bc', you: "u y'all", please: 'pls plz', people: 'ppl', tonight: 'tonite 2nite 2night',
    tomorrow: 'tmrw tmr tommorow tomorow', want: 'wnat wnt', would: 'wud wld', anymore: 'nemore',
    life: 'lyfe', dead: 'ded', 'she would': "she'd", 'want to die': 'wannadie wanttodie', with: 'wit',
    the: 'teh', everything: 'evrything everythin everthing', nothing: 'nothin nuthin', myself: 'meself',
    kill: 'kil kll', killing: 'killin kiling', dying: 'dieing dyin', living: 'livin',
    thinking: 'thinkin thinkng', ending: 'endin', cutting: 'cuttin cuting cvtting', cut: 'cvt',
    goodbye: 'goodby', burden: 'burdon', disappear: 'dissapear', overdose: 'overdoze', overdosed: 'ODed',
    overdosing: "OD'ing", pills: 'pils', suicide: 'sewerslide sewercide sewicide suislide sooicide',
    suicidal: 'sewerslidal sewercidal',
  },
  oftenMistyped: 'suicide suicidal myself anymore disappear unaliving',
  fillers: `really rly just jus jst fucking fuckin fkn fking fcking freaking effing bloody damn goddamn literally
    honestly actually seriously genuinely truly simply kinda sorta deadass lowkey highkey legit finally even ever still very
    already probably prob prolly maybe definitely totally completely absolutely desperately secretly quietly
    constantly always sometimes often also lol lmao haha tbh ngl fr`,

  parts: {
    myself: 'myself|my self',
    themself: 'himself|herself|themselves|themself|(him|her|them) self',
    want: '(want|wants|wanted|wanting|need|wish|long|longing|would like|would love|hope|hoping|pray|praying|urge|desire) (to|<few>)',
    wish: 'hopefully|wish|wished|wishing|wishes|hope|hoped|hoping|pray|prayed|praying|if only',
    think:
      '(think|thinks|thinking|thought|thoughts|fantasize|fantasise|fantasizing|fantasising|daydream|daydreaming) [a lot] (about|of)|considering|considered|contemplating|imagine|imagining|picturing|picture|(feel|feeling|felt) like',
    intend:
      '{want}|(going|about|ready|nerve|trying not|plan|plans|planning|planned|decided|tempted|time|close|urges|impulse|courage|guts) to|planning on|{think}|might|might as well|should|i will',
    tried: '(try|tried|tries|trying|attempted|attempting) [to]|almost|nearly',
    notWant: '(not [(think|sure|know if) i]|no longer|never) (want|wanted|wanting|wants|wish) (to|<few>)',
    end: '.|and|but|because|so|or|if|when|i|now|right now|tonight|today|tomorrow|soon|anymore|any more|any longer|no more|at all|again|anyway|though|forever|for good',
    unqualified:
      '!(in|with|at|near|on|off|out|by|from|for|of|to|as|under|through|next|until|till|before|during|over|about|a|an|the|my|this|that|his|her|their|there|here|alone|abroad|together|apart|early|late|far|close|somewhere|paycheck|healthy|well|room|expenses|insurance|admin|music|lessons|choices|feeling|tired|hungover|laughing|inside|up)',
    anymore: 'anymore|any more|any longer|much longer|no more',
    tired: '(tired|sick|exhausted|weary|had enough|done|fed up|finished) (of|with|from)',
    others:
      'everyone|they|you|people|world|family|kids|children|wife|husband|partner|parents|friends|mom|mum|dad|son|daughter|baby|he|she|all',
    pills:
      'pills|tablets|meds|medication|medications|medicine|painkillers|capsules|sleepers|paracetamol|panadol|tylenol|acetaminophen|ibuprofen|advil|aspirin|benadryl|xanax|valium|ambien|benzos|oxy|oxys|oxycodone|opioids|codeine|tramadol|morphine|fentanyl|insulin|antidepressants|sertraline|zoloft|prozac|lithium|seroquel|quetiapine|zopiclone|lexapro|wellbutrin|trazodone|klonopin|ativan|gabapentin|propranolol|amitriptyline|adderall|percocet|vicodin|nyquil|prescription',
    poison: 'bleach|antifreeze|poison|rat poison|pesticide|weedkiller|weed killer|cyanide|drain cleaner',
    gun: 'gun|pistol|shotgun|rifle|revolver|handgun|firearm|barrel',
    blade: 'blade|blades|razor|razors|knife|box cutter|scissors',
    height: 'bridge|roof|rooftop|ledge|cliff|balcony|building|overpass|parking garage|car park|tower|window',
    vehicle: 'traffic|train|bus|truck|lorry|car|subway|tube|semi',
    body: 'wrist|wrists|arm|arms|thigh|thighs|legs|skin|veins|throat|forearm|forearms|hips',
    take: 'take|took|taken|taking|swallow|swallowed|swallowing|down|downed|downing|popped|ate|drink|drank|drinking',
    tooMany:
      '<many>|ten|twelve|fifteen|twenty|thirty|forty|fifty|sixty|a hundred|too many|way too many|(a|this|two|three) (bunch|handful|handfuls|lot|load|ton|fistful|bottle|bottles|box|boxes|pack|packs|packets)|loads|lots|(a|the|an|my) (whole|entire|full)|half (a|the) (bottle|box|pack)|every',
    kin: 'mom|mum|mother|dad|father|parents|grandma|grandmother|grandpa|grandfather|nan|wife|husband|partner|son|daughter|baby|brother|sister|aunt|uncle|friend|dog|cat',
    things: 'things|stuff|belongings|possessions|everything i own',
    gone: 'gone|dead|not in the picture|out of the (picture|way)|not (here|around|alive)|no longer (here|around)',
    onPurpose:
      'on purpose|deliberately|intentionally|purposely|to feel (something|anything|alive|better|real)|to cope|to punish {myself}|to (numb|stop) the (pain|thoughts|feelings)|(until|till|til) (i|it|they) (bleed|bleeds|bled|bruise|bruised|bruises)|as punishment',
    living: 'living|being alive|existing|staying alive|going on|carrying on|continuing|sticking around',
    live: 'live|be alive|exist|stay alive|(keep|keep on|go on|carry on|continue) living',
    killMyself:
      '(kill|killing|killed|unalive|unaliving|unalived|un alive|offing|hang|hanging|hanged|hung|shoot|shooting|drown|drowning|neck|topping|suffocate|strangle|poison|stab|stabbing|gas|euthanize|end|ending) {myself}|kms',
    hurtMyself:
      '(hurt|hurting|harm|harming|harmed|cut|cutting|burning|mutilate|injuring) {myself}|self (harm|harming|harmed|harms|injury|injure|injuring|mutilation)',
    endMyLife:
      '(end|ending|ended) my [own] (life|existence)|(take|taking|took) my own life|(end|ending) it all',
  },

  signs,
  cues,
  harmless,
};
