export const guides = {
  title: 'Guides',
  topic: 'Topic',
  topics: { hard_moments: 'Hard moments', home_space: 'Room at home' },
  readingTime: minutes => `${minutes}\u00A0minute read`,
  relatedActivities: 'Activities to go with it',
  disclaimer:
    'These guides are general education, not medical advice, diagnosis, treatment or a developmental assessment. If something worries you, talk with your child’s doctor.',
  missingTitle: 'This guide isn’t here',
  missingMessage: 'It is no longer in the library.',
};
