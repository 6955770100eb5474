import type { Article } from './article';

export const trainingTransfer: Article = {
  id: 'training-transfer',
  pillar: 'memory',
  title: { en: 'Does brain training carry over?', zh: '脑力训练能举一反三吗' },
  summary: {
    en: 'You get better at what you practise; wider gains have not been shown.',
    zh: '练什么就擅长什么，更广泛的益处尚未得到证实。',
  },
  body: {
    en: `If you practise a drill, you will very likely get better at it. The bigger question is whether anything else gets better too. Researchers call that transfer, and you deserve a straight answer about it before you give this app your time.

## What research found

In a study published in 2010, 11,430 people trained online for six weeks. They improved on every task that they practised. None of the improvement carried over to tasks that they had not.

A long review in 2016 weighed the evidence for brain-training programmes. It was strong for the trained tasks, weaker for similar tasks, and slight for very different tasks or everyday life.

Memory training tells the same story. Across 87 publications, people did better on memory tests in the short term. In reasoning, reading and arithmetic, they did no better than comparison groups who were given something else to do. And in 33 trials of n-back training, gains were moderate on other n-back tasks and very small elsewhere.

The comparison group matters. People can score higher just because they have taken a test before, or because they expect to improve.

## What it does not show

The research does not say that attention is fixed, or that practice is pointless. It says that learning tends to stay close to what was practised. Gains in everyday attention, work, school or health have not been shown.

Clearmere’s drills are adapted from tasks used in psychology research. The app itself has not been studied, and there is no reason to assume that it is an exception.

## In your practice

There are still honest reasons to be here. You may enjoy a challenge that keeps pace with you, or a few quiet minutes with one task. You may be curious about how your scores change with sleep and time of day.

Keep it in proportion. A short session is plenty, and it should not take the place of sleep, exercise, company or the very thing that you hope to get better at.`,
    zh: `一项练习做得多了，你多半会越做越好。更要紧的问题是：别的方面会不会也跟着变好？研究者把这叫作“迁移”。在你为这个应用花时间之前，理应得到一个坦率的回答。

## 研究发现了什么

2010 年发表的一项研究让 11430 人在网上训练了六周。凡是练过的任务，他们都有进步；可这些进步并没有延伸到没练过的任务上。

2016 年的一篇长篇综述评估了各种脑力训练的证据：对练过的任务，证据充分；对相似的任务，证据弱一些；对差别很大的任务和日常生活，证据就很少了。

记忆训练也是如此。综合 87 篇论文来看，受训者的记忆测验成绩短期内有所提高，但在推理、阅读和算术上，并不比从事其他活动的对照组更好。另有 33 项 N-back 训练试验显示，在其他 N-back 任务上有中等程度的进步，别的方面则微乎其微。

对照组之所以重要，是因为仅仅做过一遍测验，或者相信自己会进步，分数就可能上升。

## 哪些还不能下结论

这些研究并不是说注意力一成不变，也不是说练习毫无意义，而是说学到的东西往往离不开所练的内容。至于日常的注意力、工作、学业或健康能否受益，目前尚未得到证实。

澄心的练习改编自心理学研究中使用的任务。应用本身未经研究检验，也没有理由认为它会是例外。

## 练习时怎么做

来这里练习，仍然有实在的理由：也许你喜欢难度恰好跟得上自己的挑战，也许你享受只做一件事的几分钟清静，也许你好奇成绩会怎样随睡眠和时段变化。

适度就好。每次练一小会儿已经足够，别让它挤占睡眠、运动、与人相处的时间，也别让它取代你真正想做好的那件事。`,
  },
  sources: [
    'Owen, A. M., Hampshire, A., Grahn, J. A., Stenton, R., Dajani, S., Burns, A. S., Howard, R. J., & Ballard, C. G. (2010). Putting brain training to the test. Nature, 465(7299), 775–778. doi:10.1038/nature09042',
    'Simons, D. J., Boot, W. R., Charness, N., Gathercole, S. E., Chabris, C. F., Hambrick, D. Z., & Stine-Morrow, E. A. L. (2016). Do “brain-training” programs work? Psychological Science in the Public Interest, 17(3), 103–186.',
    'Melby-Lervåg, M., Redick, T. S., & Hulme, C. (2016). Working memory training does not improve performance on measures of intelligence or other measures of “far transfer”. Perspectives on Psychological Science, 11(4), 512–534. doi:10.1177/1745691616635612',
    'Soveri, A., Antfolk, J., Karlsson, L., Salo, B., & Laine, M. (2017). Working memory training revisited: a multi-level meta-analysis of n-back training studies. Psychonomic Bulletin & Review. doi:10.3758/s13423-016-1217-0',
  ],
};
