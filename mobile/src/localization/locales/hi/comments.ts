export const comments = {
  title: 'कमेंट',
  loadFailed: 'कमेंट लोड नहीं हुए',
  refreshFailed: 'हो सकता है नए कमेंट न दिख रहे हों',
  earlierFailed: 'पुराने कमेंट लोड नहीं हुए',
  empty: {
    title: 'अभी कोई कमेंट नहीं',
    message: 'सवाल पूछें या फ़ोटो भेजें। इसे ग्राहक, सेंटर और Sootline, तीनों देख सकते हैं।',
  },
  offline: {
    title: 'ये कमेंट आपके फ़ोन में नहीं हैं',
    message: 'इंटरनेट आते ही ये लोड हो जाएँगे।',
  },
  party: { oem: 'ग्राहक', centre: 'सेंटर', admin: 'एडमिन' },
  ownTime: 'आपने भेजा, {{time}}',
  composer: {
    label: 'कमेंट',
    placeholder: 'कमेंट लिखें',
    send: 'भेजें',
    addPhoto: 'फ़ोटो जोड़ें',
  },
  state: {
    sending: 'भेज रहे हैं…',
    offline: 'इंटरनेट आने पर जाएगा',
    failed: 'अभी नहीं गया। थोड़ी देर में फिर कोशिश होगी।',
    refused: 'नहीं गया। {{reason}}',
  },
  refusedCard: 'कमेंट नहीं गया',
  jobUnavailable: 'यह जॉब अब आपके पास नहीं है, इसलिए और कमेंट नहीं भेजे जा सकते।',
  discard: {
    action: 'हटाएँ',
    title: 'यह कमेंट हटाएँ?',
    message: 'इसमें लिखी बात और फ़ोटो इस फ़ोन से डिलीट हो जाएँगी।',
    confirm: 'कमेंट हटाएँ',
    alreadyArrived: 'यह कमेंट पहले ही जा चुका था।',
    cannotConfirm: 'हो सकता है यह जा चुका हो। इंटरनेट चालू करके फिर कोशिश करें।',
  },
} as const;
