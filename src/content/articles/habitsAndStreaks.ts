import type { Article } from './article';

export const habitsAndStreaks: Article = {
  id: 'habits-and-streaks',
  pillar: 'recovery',
  title: { en: 'Habits, streaks and missed days', zh: '习惯、连续天数与中断' },
  summary: {
    en: 'Habits form at very different speeds, and one missed day matters little.',
    zh: '养成习惯有快有慢，漏掉一天影响不大。',
  },
  body: {
    en: `You probably did not have to talk yourself into brushing your teeth this morning. The time and the place prompted you, and you did it. That is a habit: an action repeated in the same setting until it needs little thought. Getting there is usually slower, and more forgiving, than people expect.

## What research found

In a study published in 2010, 96 volunteers each chose an action to repeat daily and reported how automatic it felt. The estimated time for it to become automatic ranged from 18 to 254 days. Missing a single day made little difference.

Streaks have a pull of their own. Across seven studies published in 2023, people were more likely to carry on with an activity when they were shown an unbroken streak than when they were shown a broken one. Offering a way to repair the streak narrowed the gap.

Put the two together and you can see a trap. A missed day does little to the habit, but the sight of a broken streak can tempt you to give up.

## What it does not show

There is no fixed number of days after which a habit is yours, whatever you may have heard. Even the wide range above is rough, because the researchers’ model fitted well for only 39 of the 96 volunteers.

The streak studies were about whether people keep going. They do not show that a longer streak brings any greater benefit.

## In your practice

Your streak counts the days in a row on which you met your goal. Enjoy it if it encourages you, and ignore it if it does not.

- Choose a goal small enough for a busy day.
- Tie practice to something that already happens, such as finishing breakfast.
- If you use a reminder, set it for a time when you are usually free.
- After a gap, come back with one short session. There is nothing to make up.

When a streak ends, your levels, your history and your medals all stay with you.`,
    zh: `今天早上刷牙，你大概没做什么思想斗争：到了那个时间、那个地方，自然就做了。这就是习惯，一件事在同样的情境里反复做，直到几乎不用想。养成习惯通常比人们以为的要慢，却也没那么怕中断。

## 研究发现了什么

在 2010 年发表的一项研究中，96 名志愿者各选一件事每天去做，并记录它在多大程度上已经不假思索。据估算，达到自然而然的程度，快的要 18 天，慢的要 254 天。偶尔漏掉一天，几乎没有影响。

连续记录本身也有吸引力。2023 年发表的七项研究发现，看到记录没断的人，比看到记录已断的人更愿意继续；如果有办法把记录补上，两者的差距就会缩小。

把两个发现放在一起，就能看出一个陷阱：漏掉一天对习惯没多大损害，可看着断掉的记录，人却容易索性放弃。

## 哪些还不能下结论

不管你听过什么说法，都不存在“满多少天就能养成习惯”的定数。就连上面那个很宽的范围也只是粗略的估计，因为在 96 人中，研究者的模型只与 39 人的数据吻合得较好。

关于连续记录的研究，考察的是人会不会继续做下去，并没有表明连续得越久，好处就越多。

## 练习时怎么做

连续天数记录的是你接连多少天完成了目标。它能鼓励你，就好好享受；不能，就不必理会。

- 把目标定小一点，小到忙碌的日子也能完成。
- 把练习接在每天都会发生的事后面，比如吃完早饭。
- 如果要用提醒，就设在你通常有空的时候。
- 停了一阵之后，从一次简短的练习重新开始，不用补课。

即使连续天数中断，你的等级、练习记录和奖章也都还在。`,
  },
  sources: [
    'Lally, P., van Jaarsveld, C. H. M., Potts, H. W. W., & Wardle, J. (2010). How are habits formed: modelling habit formation in the real world. European Journal of Social Psychology, 40(6), 998–1009. doi:10.1002/ejsp.674',
    'Silverman, J., & Barasch, A. (2023). On or off track: how (broken) streaks affect consumer decisions. Journal of Consumer Research, 49(6), 1095–1117. doi:10.1093/jcr/ucac029',
  ],
};
