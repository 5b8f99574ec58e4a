/** The two people on the platform. */
export type Role = 'woman' | 'man';

/** What the camera shows: both of them, or one close up. */
export type Shot = 'wide' | Role;

/** One line of the scene. */
export interface SceneLine {
  role: Role;
  shot: Shot;
  english: string;
  /** Whether the actor leans on each word. */
  isStressed: boolean[];
  korean: string;
}

/** A star marks a stressed word. */
const line = (role: Role, marked: string, korean: string, shot: Shot = role): SceneLine => ({
  role,
  shot,
  english: marked.replaceAll('*', ''),
  isStressed: marked.split(' ').map((word) => word.startsWith('*')),
  korean,
});

/** The scene: a goodbye on a railway platform, on a winter night. */
export const SCREENPLAY: SceneLine[] = [
  line('woman', 'The *last *train leaves in five *minutes.', '막차가 5분 뒤에 떠나.', 'wide'),
  line('man', 'I *know. I *wish we had more *time.', '알아. 시간이 더 있으면 좋을 텐데.'),
  line('woman', 'Did you *remember your *ticket?', '표는 잘 챙겼어?'),
  line('man', "It's right *here in my *pocket.", '여기 주머니에 있어.'),
  line('woman', 'This *town will be *so *quiet without you.', '네가 없으면 이 동네가 참 조용하겠다.'),
  line('man', "I'll be *back.", '돌아올게.'),
  line('woman', "That's what *everybody *says.", '다들 말은 그렇게 하더라.'),
  line('man', 'Then *save me a *seat by the *window.', '그럼 창가 자리 하나 맡아 둬.'),
  line('woman', '*Call me as *soon as you *get there.', '도착하자마자 전화해.'),
  line('man', 'I *promise. Now go *home and get *warm.', '약속할게. 이제 들어가서 몸 좀 녹여.', 'wide'),
];
