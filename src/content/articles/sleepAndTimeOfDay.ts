import type { Article } from './article';

export const sleepAndTimeOfDay: Article = {
  id: 'sleep-and-time-of-day',
  pillar: 'sustained',
  title: { en: 'Sleep, the clock and your scores', zh: '睡眠、时段与成绩' },
  summary: {
    en: 'Last night and the hour of the day both show in your results.',
    zh: '昨晚睡得如何、此刻是几点，都会反映在成绩里。',
  },
  body: {
    en: `Some days a drill feels easy, and on others the same level seems out of reach. Before you wonder what is wrong, think about how you slept and look at the clock. Both can move your scores without any change in your skill.

## What research found

A 2010 analysis brought together 70 articles on what happens when people go without sleep. Of the abilities it compared, simple attention suffered most. The largest effect was on lapses, those moments when a plain, obvious signal gets a late response or none.

It does not take a long test to see this. In a laboratory study of 74 adults, a reaction task lasting only three minutes picked up the effects of lost sleep.

The hour matters too, but differently for different people. In one study of sustained attention, morning types kept up their performance better in the morning, while evening types did so in the evening.

## What it does not show

There is no best time to practise that suits everyone, and nothing here suggests that a drill can make up for sleep.

The three-minute test was run under controlled conditions. A phone on your sofa is a different matter. A score in this app cannot tell you whether you have slept enough, and a good one never means that you are fit to drive or use machinery. If you feel sleepy, trust that feeling.

## In your practice

- Try a few different times of day, then settle on one that feels comfortable.
- Compare sessions from about the same hour.
- After a short night, expect more slow responses and take the result lightly.
- The drills suggested for each part of the day are only suggestions. Play any of them whenever you like.
- Do not stay up to finish a goal or keep a streak.

If poor sleep or daytime sleepiness goes on for weeks, talk to a doctor.`,
    zh: `有些日子练起来得心应手，有些日子同样的等级却怎么也跟不上。先别急着怀疑自己，想想昨晚睡得怎样，再看看现在几点。即使水平没变，这两件事也足以让成绩起落。

## 研究发现了什么

2010 年的一项分析汇总了 70 篇关于睡眠剥夺的论文。在所比较的各种能力中，受影响最大的是简单的注意，尤其是注意的短暂中断：信号明明就在眼前，人却反应迟缓，甚至毫无反应。

要看出这一点，测验不必很长。在一项有 74 名成年人参加的实验室研究中，短短三分钟的反应任务就测出了缺觉的影响。

时段也有影响，只是因人而异。一项关于持续注意的研究发现，习惯早起的人在早上更能保持水准，习惯晚睡的人则在晚上更稳。

## 哪些还不能下结论

不存在适合所有人的最佳练习时间，这些研究也没有表明练习能弥补睡眠。

那项三分钟测验是在严格控制的条件下做的，和坐在沙发上用手机是两回事。本应用的成绩无法判断你是否睡够了；成绩再好，也不代表你此刻适合开车或操作机器。觉得困，就相信自己的感觉。

## 练习时怎么做

- 在几个不同的时段试一试，再选一个舒服的固定下来。
- 比较成绩时，选时段相近的几次。
- 没睡够的日子，慢反应多一些很正常，不必放在心上。
- 各时段推荐的练习仅供参考，想练哪一项，随时都可以。
- 不要为了完成目标或保住连续天数而熬夜。

如果连续几周都睡不好，或白天总是犯困，请咨询医生。`,
  },
  sources: [
    'Lim, J., & Dinges, D. F. (2010). A meta-analysis of the impact of short-term sleep deprivation on cognitive variables. Psychological Bulletin, 136(3), 375–389. doi:10.1037/a0018883',
    'Basner, M., Mollicone, D., & Dinges, D. F. (2011). Validity and sensitivity of a brief psychomotor vigilance test (PVT-B) to total and partial sleep deprivation. Acta Astronautica, 69(11–12), 949–959. doi:10.1016/j.actaastro.2011.07.015',
    'Lara, T., Madrid, J. A., & Correa, Á. The vigilance decrement in executive function is attenuated when individual chronotypes perform at their optimal time of day. PLoS ONE, e88820. doi:10.1371/journal.pone.0088820',
  ],
};
