import type { Article } from './article';

export const slowBreathing: Article = {
  id: 'slow-breathing',
  pillar: 'recovery',
  title: { en: 'What happens when you breathe slowly', zh: '放慢呼吸时会发生什么' },
  summary: {
    en: 'It changes your heart rhythm while you do it, and many people find it calming.',
    zh: '慢呼吸时心跳节律会随之改变，许多人也觉得平静。',
  },
  body: {
    en: `Your heart does not tick like a metronome. It speeds up a little as you breathe in and slows as you breathe out. The changing gap between beats is called heart-rate variability, and slow breathing makes the rise and fall more pronounced.

## What research found

In a 2014 study, 47 students tried four slow patterns. Breathing 5.5 times a minute, with equal time in and out, raised heart-rate variability the most during the exercise. A 2018 review also linked fewer than ten breaths a minute to higher variability, though only 15 studies met its standards.

How people feel is a separate question. A 2023 study found that five minutes a day of breathing exercises lifted mood more than mindfulness meditation did, especially sighing with a long breath out. It did not test the pace used here.

Another 2023 trial did. For four weeks, 400 adults breathed along at either about 5.5 or 12 breaths a minute. Stress fell just as much in both groups. The benefit may have come from taking a regular pause, or from expecting it to help, rather than from the pace.

## What it does not show

A change in heart rhythm during an exercise is not evidence of a lasting change in health. Nor is 5.5 established as the best rate. Many people find slow breathing calming, but this drill is simply a breathing break. It is not a treatment for anxiety, sleep problems or anything else.

## What the drill asks of you

**Breathing** guides you at 5.5 breaths a minute, about eleven seconds each, with no holding. One pattern divides the time evenly. The other makes the breath out longer while the guide slowly dims. Choose whichever is more comfortable.

- Breathe gently. Slow does not have to mean deep.
- With vibration on, you can close your eyes and feel each turn.
- If you feel dizzy, breathless or uneasy, stop and breathe normally.
- If you have a heart or lung condition, ask your doctor first.

There is no score and no level.`,
    zh: `心跳并不像节拍器那样均匀：吸气时略快，呼气时略慢。心跳间隔的这种变化叫作“心率变异性”，而放慢呼吸会让这一起一伏更加明显。

## 研究发现了什么

2014 年的一项研究让 47 名学生尝试四种慢呼吸方式。其中，每分钟 5.5 次、吸气与呼气等长的那一种，在练习期间使心率变异性升高得最多。2018 年的一篇综述也发现，每分钟少于十次的呼吸与较高的心率变异性有关，不过符合其标准的研究只有 15 项。

感受如何，则是另一个问题。2023 年的一项研究发现，每天做五分钟呼吸练习，对心情的提振超过了正念冥想，呼气绵长的叹息式呼吸尤其明显。但它没有测试本应用采用的节奏。

同年的另一项试验测试了这个节奏。400 名成年人分成两组，分别按每分钟约 5.5 次和 12 次的节奏练习四周，结果两组的压力下降得一样多。起作用的也许是定时停下来歇一歇，或是对效果的期待，而不是节奏本身。

## 哪些还不能下结论

练习时心跳节律有变化，不等于健康状况有了长久的改变，每分钟 5.5 次也没有被证实是最佳频率。许多人觉得慢呼吸让人平静，但这项练习只是一段休息，不是针对焦虑、睡眠问题或其他任何状况的疗法。

## 这项练习要你做什么

**呼吸放松**会带你每分钟呼吸 5.5 次，每次约十一秒，中间不屏气。一种方式是吸气与呼气等长；另一种呼气更长，引导画面也会渐渐变暗。哪种舒服就选哪种。

- 轻轻地呼吸。慢，不一定要深。
- 开着振动时，可以闭上眼睛，跟着振动转换呼吸。
- 如果头晕、憋气或感到不安，请停下来，恢复平常的呼吸。
- 如果你有心肺方面的疾病，请先问问医生。

这里不计分，也没有等级。`,
  },
  sources: [
    'Lin, I. M., Tai, L. Y., & Fan, S. Y. (2014). Breathing at a rate of 5.5 breaths per minute with equal inhalation-to-exhalation ratio increases heart rate variability. International Journal of Psychophysiology, 91(3), 206–211. doi:10.1016/j.ijpsycho.2013.12.006',
    'Zaccaro, A., Piarulli, A., Laurino, M., Garbella, E., Menicucci, D., Neri, B., & Gemignani, A. (2018). How breath-control can change your life: a systematic review on psycho-physiological correlates of slow breathing. Frontiers in Human Neuroscience, 12, 353. doi:10.3389/fnhum.2018.00353',
    'Balban, M. Y., Neri, E., Kogon, M. M., et al. (2023). Brief structured respiration practices enhance mood and reduce physiological arousal. Cell Reports Medicine, 4, 100895. doi:10.1016/j.xcrm.2022.100895',
    'Fincham, G. W., Strauss, C., & Cavanagh, K. (2023). Effect of coherent breathing on mental health and wellbeing: a randomised placebo-controlled trial. Scientific Reports, 13. doi:10.1038/s41598-023-49279-8',
  ],
};
