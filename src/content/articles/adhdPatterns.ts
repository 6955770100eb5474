import type { Article } from './article';

export const adhdPatterns: Article = {
  id: 'adhd-patterns',
  pillar: 'sustained',
  title: { en: 'What research says about ADHD', zh: '关于 ADHD，研究怎么说' },
  summary: {
    en: 'Group patterns exist, but a drill score can neither show nor rule out ADHD.',
    zh: '群体差异确实存在，但练习成绩既不能确认也不能排除 ADHD。',
  },
  body: {
    en: `If you often struggle to concentrate, you may wonder whether your scores say something about attention deficit hyperactivity disorder, or ADHD. They cannot answer that question. Clearmere is neither a test nor a treatment for any condition. Still, it is useful to know what researchers have seen in tasks like these.

## What research found

One well-studied pattern is uneven timing. A 2013 review of 319 studies found that reaction times vary more from moment to moment in people with ADHD, on average. The difference was larger in young people than in adults. However, adolescents and adults with ADHD varied no more than people with other clinical conditions.

Researchers have also asked whether computer training eases symptoms. A 2015 analysis of 16 trials, with 759 children, found a benefit in ratings from people who usually knew which children had been trained. Hope and expectation can colour such ratings.

A 2023 analysis of 36 trials looked closely at the 14 whose raters did not know. It found no effect on overall symptoms or on hyperactivity, and only a small one on inattention.

## What it does not show

These are averages, and the groups overlap. Someone with ADHD may score very well, and someone without it may have an erratic day after a poor night. A drill score can neither show ADHD nor rule it out.

The trials do not establish training as a treatment, and this app has not itself been studied.

## What this means for you

If trouble with attention, restlessness or impulsiveness keeps getting in the way of work, study or relationships, see a doctor or a qualified mental health professional. A proper assessment looks at your history and your daily life, and considers other possible causes. A few written examples of your difficulties will be more use there than any score.

If you already receive care, do not change your medication or other treatment because of anything in this app. You are welcome to practise simply because you enjoy it.`,
    zh: `如果你常常难以集中精神，也许会想：这些成绩能不能看出我有没有注意缺陷多动障碍（ADHD）？答案是不能。澄心不是任何疾病的检测工具，也不是治疗手段。不过，研究者在类似任务中看到了什么，仍然值得了解。

## 研究发现了什么

研究较多的一个特点是反应忽快忽慢。2013 年的一篇综述汇总了 319 项研究，发现平均而言，ADHD 人群的反应时间波动更大，这种差异在未成年人中比在成年人中明显。但就青少年和成年人而言，他们的波动并不比有其他临床问题的人更大。

电脑训练能否减轻症状，也有人研究过。2015 年的一项分析涵盖 16 项试验、759 名儿童，评分显示训练有益，可评分的人大多知道哪些孩子接受了训练，难免受到期待的影响。

2023 年的一项分析纳入了 36 项试验，并着重考察其中评分者不知情的 14 项。结果是：总体症状和多动表现没有变化，只在注意力不集中方面有很小的效果。

## 哪些还不能下结论

以上都是群体的平均情况，而不同群体之间多有重叠。有 ADHD 的人可能成绩很好；没有的人，一夜没睡好也可能发挥得很不稳定。练习成绩既不能确认 ADHD，也不能排除它。

这些试验不足以把训练确立为一种疗法，本应用自身也未经研究检验。

## 这对你意味着什么

如果分心、坐不住或冲动一直影响着你的工作、学习或人际关系，请咨询医生或有资质的心理健康专业人员。正规的评估会了解你的成长经历和日常生活，也会考虑其他可能的原因。就诊前记下几个让你困扰的具体例子，比带上任何分数都有用。

如果你已在接受诊疗，请不要因为本应用中的任何内容而改变用药或其他治疗安排。如果只是因为喜欢而练习，当然很好。`,
  },
  sources: [
    'Kofler, M. J., Rapport, M. D., Sarver, D. E., Raiker, J. S., Orban, S. A., Friedman, L. M., & Kolomeyer, E. G. (2013). Reaction time variability in ADHD: a meta-analytic review of 319 studies. Clinical Psychology Review, 33(6), 795–811.',
    'Cortese, S., Ferrin, M., Brandeis, D., et al. (2015). Cognitive training for attention-deficit/hyperactivity disorder: meta-analysis of clinical and neuropsychological outcomes from randomized controlled trials. Journal of the American Academy of Child & Adolescent Psychiatry, 54(3), 164–174. doi:10.1016/j.jaac.2014.12.010',
    'Westwood, S. J., Parlatini, V., et al. (2023). Computerized cognitive training in attention-deficit/hyperactivity disorder (ADHD): a meta-analysis of randomized controlled trials with blinded and objective outcomes. Molecular Psychiatry, 28(4), 1402–1414. doi:10.1038/s41380-023-02000-7',
  ],
};
