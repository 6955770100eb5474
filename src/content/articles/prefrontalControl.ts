import type { Article } from './article';

export const prefrontalControl: Article = {
  id: 'prefrontal-control',
  pillar: 'inhibition',
  title: { en: 'How the brain holds on to a goal', zh: '大脑怎样守住目标' },
  summary: {
    en: 'The prefrontal cortex helps you follow a plan when habit pulls the other way.',
    zh: '当习惯把你带偏时，前额叶参与让你按计划行事。',
  },
  body: {
    en: `You mean to stop at the shop on the way home, and find yourself at your front door with empty hands. Habit took over while the plan slipped out of mind. Keeping a goal in charge of what you do is called cognitive control, and the prefrontal cortex, just behind your forehead, plays a large part in it.

## What research found

In 2001, Earl Miller and Jonathan Cohen set out an influential theory. They proposed that the prefrontal cortex keeps your current goal active and steers other brain regions towards it. It does not do the seeing or the moving itself. It favours the information and the actions that fit the goal, which matters most when a more familiar response is competing.

Control is also more than one skill. In a study published in 2000, 137 students took a range of tasks covering three abilities:

- switching between rules
- updating what is held in mind
- holding back an automatic response

The three were related, yet distinct. Being good at one told only part of the story about the others.

## What it does not show

Tasks like the ones in this app draw on networks that include the prefrontal cortex. That is different from making it stronger. The popular picture of the brain as a muscle goes well beyond these studies, neither of which tested training.

A phone cannot measure brain activity, either. A low score says nothing about the health of any part of your brain.

## In your practice

You will meet all three abilities here. **Dimensional shifting** asks you to switch, **Dual n-back** to update and **Go/No-Go** to hold back. Do not be surprised if one comes easily and another does not.

Before a drill begins, put its rule into a few words of your own, such as “ink, not word”. If you make several errors in a row, pause and say it again. Sometimes the goal has simply slipped out of mind.`,
    zh: `本想下班顺路买点东西，回过神来，人已经两手空空站在家门口。计划一溜走，习惯就接了手。让行动始终听从目标的能力叫作“认知控制”，位于额头后方的前额叶皮层在其中起着重要作用。

## 研究发现了什么

2001 年，米勒和科恩提出了一个影响深远的理论：前额叶皮层负责把当前的目标保持住，并引导其他脑区朝这个目标工作。它并不亲自去看、去动，而是让符合目标的信息和动作占上风。当更熟悉的反应也在争抢时，这种引导尤为要紧。

控制也不是单一的本领。2000 年发表的一项研究让 137 名学生完成了一系列任务，涉及三种能力：

- 在不同规则之间切换
- 更新脑中暂存的信息
- 忍住不假思索的反应

结果显示，三者彼此相关，却又各不相同。擅长其中一种，未必就擅长另外两种。

## 哪些还不能下结论

本应用中的这类任务会用到包括前额叶在内的脑网络，但“用到”不等于“练强”。“大脑像肌肉，越练越壮”的流行说法，远远超出了这两篇论文的范围，它们都没有检验训练的效果。

手机也测不到大脑的活动。成绩不高，并不说明你大脑的哪个部位出了问题。

## 练习时怎么做

这三种能力你在这里都会遇到：**规则切换**要你切换，**双重 N-back** 要你更新，**行止反应**要你忍住。有的上手快，有的总觉得别扭，这不奇怪。

开始之前，用自己的话把规则缩成一句，比如“看颜色，不读字”。要是接连出错，就暂停一下，再默念一遍。有时候，只是目标悄悄溜走了。`,
  },
  sources: [
    'Miller, E. K., & Cohen, J. D. (2001). An integrative theory of prefrontal cortex function. Annual Review of Neuroscience, 24, 167–202. doi:10.1146/annurev.neuro.24.1.167',
    'Miyake, A., Friedman, N. P., Emerson, M. J., Witzki, A. H., Howerter, A., & Wager, T. D. (2000). The unity and diversity of executive functions and their contributions to complex “frontal lobe” tasks. Cognitive Psychology, 41, 49–100. doi:10.1006/cogp.1999.0734',
  ],
};
