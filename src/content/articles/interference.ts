import type { Article } from './article';

export const interference: Article = {
  id: 'interference',
  pillar: 'inhibition',
  title: { en: 'Why distractions slow you down', zh: '干扰为什么让你变慢' },
  summary: {
    en: 'You take in words and nearby shapes even when you try to ignore them.',
    zh: '即使想忽略，文字和旁边的图形还是会被你看进去。',
  },
  body: {
    en: `Picture the word “red” printed in blue ink, and try to name the colour of the ink. There is a small hitch, because you have read the word without meaning to. Two answers are now competing, and settling the contest takes time. Psychologists call this interference.

## What research found

The colour-word version, known as the Stroop effect, is among the best documented results in psychology. A 1991 review of about 400 studies drew out 18 dependable findings about it. It is not peculiar to the alphabet: in a study of 85 people, the effect did not differ between Chinese and English.

Neighbours interfere as well. In 1974, Barbara and Charles Eriksen asked people to respond to one letter with other letters on either side. Responses were slowest when those flanking letters called for the opposite answer, and they sped up as the letters moved further apart. People knew exactly where to look, yet could not shut out what was close by.

## What it does not show

Practice helps with the task itself. In a 2018 study of 102 adults, three weeks of Stroop practice improved Stroop scores, but nothing else that was tested. It gives no reason to expect a noisy office to bother you less.

The size of your own interference effect is also hard to pin down. It is a small gap between two variable times, and such gaps tend to change from one sitting to the next.

## What the drills ask of you

In **Stroop**, choose the colour of the ink and let the word go. The buttons stay in the same places, so learn where they are. In **Flanker**, answer for the middle arrow, whichever way the other four point.

Your result shows how much the conflicting items slowed you down. Take it as a curiosity: in a short session it may even fall below zero. Correct answers minus errors, per minute, is the better figure to follow. Feeling the tug of the wrong answer is entirely normal.`,
    zh: `想象一个用蓝色写成的“红”字，请说出它的颜色。你多半会卡一下，因为还没来得及想，字就已经读进去了。两个答案争了起来，分出胜负需要时间。心理学家把这叫作“干扰”。

## 研究发现了什么

字义与颜色打架的现象叫作斯特鲁普效应，是心理学中证据最充分的发现之一。1991 年的一篇综述梳理了约 400 项研究，归纳出 18 条可靠的规律。它并非拼音文字所独有：一项 85 人参加的研究发现，中文和英文引起的干扰没有差别。

旁边的东西同样会添乱。1974 年，芭芭拉·埃里克森和查尔斯·埃里克森请人辨认一个字母，并在它两侧摆上别的字母。两侧字母对应相反的答案时，反应最慢；把间距拉开，反应就快了起来。参与者明知该看哪里，却挡不住紧挨着的信息。

## 哪些还不能下结论

练习对任务本身有帮助。2018 年一项有 102 名成年人参加的研究发现，练了三周色词任务之后，这项任务的成绩提高了，其他测验却都没有变化。因此不能指望练过之后，嘈杂的办公室就不再让你分心。

你个人受到的干扰究竟有多大，也很难测准。它是两个本就起伏不定的时间之间的小小差值，每测一次都可能不同。

## 这些练习要你做什么

在**色词干扰**中，只选字的颜色，不管字的意思。按键的位置是固定的，可以先记熟。在**箭头干扰**中，只回答中间那个箭头的方向，不管其余四个指向哪边。

练习结果会显示冲突让你慢了多少。这个数字看看就好，练习时间短时，它甚至可能是负数。更值得关注的是每分钟的净答对数，也就是答对数减去答错数。感到被错误答案拉了一把，是再正常不过的事。`,
  },
  sources: [
    'MacLeod, C. M. (1991). Half a century of research on the Stroop effect: an integrative review. Psychological Bulletin, 109(2), 163–203. doi:10.1037/0033-2909.109.2.163',
    'Lee, T. M. C., & Chan, C. C. H. (2000). Stroop interference in Chinese and English. Journal of Clinical and Experimental Neuropsychology, 22(4), 465–471.',
    'Eriksen, B. A., & Eriksen, C. W. (1974). Effects of noise letters upon the identification of a target letter in a nonsearch task. Perception & Psychophysics, 16(1), 143–149.',
    'Talanow, T., & Ettinger, U. (2018). Effects of task repetition but no transfer of inhibitory control training in healthy adults. doi:10.1016/j.actpsy.2018.04.016',
    'Hedge, C., Powell, G., & Sumner, P. (2018). The reliability paradox: why robust cognitive tasks do not produce reliable individual differences. Behavior Research Methods. doi:10.3758/s13428-017-0935-1',
  ],
};
