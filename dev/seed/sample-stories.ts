import type { Topic } from '@remanso/core/community';
import type { Language } from '@remanso/core/languages';

type Sample = [topic: Topic, story: string, ...replies: string[]];

/** Fiction, oldest first. */
// prettier-ignore
export const SAMPLE_STORIES: Record<Language, Sample[]> = {
  en: [
    ['hope', 'I opened the curtains and washed one cup. That is the whole story, and I am proud of it.', 'One cup counts. Well done.'],
    ['loneliness', 'Six months in a new city, and the longest talk I have had this week was with the baker.', 'It took me a year. A library club was what finally helped.'],
    ['sleep', 'Awake at three again, replaying a conversation from years ago. Is anyone else up?', 'Up too. The long exhale exercise sometimes gets me back to sleep.'],
    ['anxiety', 'I rode the metro two stops today after months of avoiding it. My heart raced, and then it slowed down.'],
    ['grief', 'First birthday without my dad. I cooked his recipe and it almost tasted right.', 'Almost right is a lovely way to keep him at the table.', 'The firsts are so hard. Thinking of you today.'],
    ['work', 'I finally told my manager I was struggling. My hands shook the whole time, but I said it.', 'That took real courage. How do you feel now?'],
  ],
  es: [
    ['family', 'Cuido a mi mamá desde hace dos años. La quiero, y también siento un cansancio que no le cuento a nadie.', 'Las dos cosas pueden ser verdad. Tú también mereces cuidado.'],
    ['relationships', 'Hoy no le escribí. Es el primer día completo desde que terminamos.', 'Un día entero es muchísimo. Aquí estamos.'],
    ['anxiety', 'Los domingos por la tarde se me hace un nudo en el estómago. ¿A alguien más le pasa?', 'A mí. Salir a caminar antes de que oscurezca me ayuda un poco.'],
    ['hope', 'Pedí mi primera cita de terapia. Tardé tres meses en hacer una llamada de dos minutos.', '¡Qué gran paso! Ojalá te vaya muy bien.'],
  ],
  zh: [
    ['sadness', '没有发生什么特别的事，可就是提不起精神，连最喜欢的歌也不想听了。', '不需要理由也可以难过。今天先好好吃顿饭吧。'],
    ['family', '每次给家里打电话都说一切都好，挂了电话却一个人在阳台上站很久。', '我也总是报喜不报忧。在这里可以说真话。'],
    ['work', '连续加班一个月后，我今天第一次准时下班，在路上看到了很美的晚霞。', '为你高兴，希望明天也能看到。'],
  ],
};
