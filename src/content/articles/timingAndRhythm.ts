import type { Article } from './article';

export const timingAndRhythm: Article = {
  id: 'timing-and-rhythm',
  pillar: 'memory',
  title: { en: 'Keeping time without a clock', zh: '不看钟，怎样把握时间' },
  summary: {
    en: 'You predict a beat before it comes, and longer intervals are harder to judge.',
    zh: '跟拍子靠的是预判；时间越长，越难估得分毫不差。',
  },
  body: {
    en: `Your foot taps along to a song without being asked. It feels like reacting to the music, but a reaction would always arrive late. To land on the beat, you have to hold the interval in mind and predict when the next one will come.

## What research found

A 2005 review by Bruno Repp gathered the research on tapping in time. One curious finding is that taps tend to come slightly before the beat. Staying in time appears to rely on two kinds of correction: one nudges the next tap earlier or later, and the other adjusts the tempo that you are keeping inside.

Judging a single stretch of time has its own pattern. In a 2021 study, 24 people compared durations from a tenth of a second to just over three seconds. The smallest difference they could notice grew roughly in proportion to the duration. An error that is obvious in a short interval can vanish in a long one.

## What it does not show

These studies describe how timing works. They do not show that practising it makes you more punctual, more musical or better at planning your day. The second study was small, and most of the intervals you will meet here are longer than the ones it tested.

## What the drills ask of you

In **Rhythm synchronisation**, you tap along with a bouncing ball. At higher levels the ball and its click stop before the end, and you carry the beat on alone. Your score rests mainly on the gaps between your taps, so a small, steady delay in your phone matters little. Use the count-in to settle, and keep the movement small and even.

In **Time perception**, you tap to start, then tap again when you think the given number of seconds has passed. Error is measured as a share of the target: half a second off in five seconds is 10%. Counting is allowed. Notice whether you tend to stop early or late, and adjust a little at a time.`,
    zh: `音乐一响，脚就不由自主地打起拍子。这感觉像是在对音乐作出反应，可要真是听到了才动，就总会慢半拍。想踩在点上，你得把拍子的间隔记在心里，预判下一拍何时到来。

## 研究发现了什么

2005 年，雷普在一篇综述中梳理了有关跟拍敲击的研究。一个有趣的发现是，人的敲击往往比节拍略早一点。要一直跟得上，似乎靠的是两种校正：一种把下一次敲击稍稍提前或推后，另一种调整心里那个节奏的快慢。

判断一段时间的长短，也有规律可循。2021 年的一项研究请 24 人比较 0.1 秒到 3.2 秒不等的时长，发现他们能察觉的最小差别，大致随时长按比例增大。同样一点误差，放在短间隔里很明显，放在长间隔里就觉不出来了。

## 哪些还不能下结论

这些研究讲的是人怎样把握时间，并没有表明练习能让你更守时、更有乐感，或更会安排一天。后一项研究的规模很小，而且你在这里遇到的时长，大多超出了它测试的范围。

## 这些练习要你做什么

在**节奏同步**中，你要跟着弹跳的小球点按。等级提高后，小球和节拍声会提前消失，剩下的拍子由你自己接着打。成绩主要看两次点按之间的间隔，所以手机有一点固定的延迟也不要紧。借开头的预备拍找到感觉，动作小一点、匀一点。

在**时间感知**中，点一下开始，觉得到了指定的秒数，再点一下结束。误差按占目标时长的比例计算：目标五秒，差了半秒，就是 10%。可以在心里数数。留意自己通常是偏早还是偏晚，每次调整一点点。`,
  },
  sources: [
    'Repp, B. H. (2005). Sensorimotor synchronization: a review of the tapping literature. Psychonomic Bulletin & Review, 12(6), 969–992. doi:10.3758/BF03206433',
    'Haigh, A., Apthorp, D., & Bizo, L. A. (2021). The role of Weber’s law in human time perception. Attention, Perception, & Psychophysics, 83, 435–447. doi:10.3758/s13414-020-02128-6',
  ],
};
