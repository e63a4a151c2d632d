export const job = {
  loadFailed: 'यह जॉब लोड नहीं हुआ',
  offline: {
    title: 'यह जॉब आपके फ़ोन में नहीं है',
    message: 'इंटरनेट आते ही यह खुल जाएगा।',
  },
  unavailable: {
    title: 'यह जॉब उपलब्ध नहीं है',
    message: 'हो सकता है यह दूसरे सेंटर में चला गया हो, या किसी और अकाउंट का हो।',
    action: 'जॉब की सूची पर जाएँ',
  },
  photo: {
    intake: 'ग्राहक की फ़ोटो, {{count}} में से {{position}}',
    after: 'सफ़ाई के बाद की फ़ोटो, {{count}} में से {{position}}',
    dispute: 'शिकायत की फ़ोटो, {{count}} में से {{position}}',
    receipt: 'डिलीवरी की फ़ोटो, {{count}} में से {{position}}',
    comment: 'कमेंट की फ़ोटो, {{count}} में से {{position}}',
  },
  file: {
    save: 'फ़ोन में सेव करें',
    share: 'शेयर करें',
    saved: '{{name}} सेव हो गई',
    failed: 'फ़ाइल सेव नहीं हुई। इंटरनेट और फ़ोन में खाली जगह देखकर फिर कोशिश करें।',
  },
  draft: {
    restored: 'यह आपने पहले भरा था। यह अभी भेजा नहीं गया है।',
    discard: 'इसे हटाएँ',
    notStored: 'यह फ़ोन में सेव नहीं हुआ। थोड़ी जगह खाली करके फिर कोशिश करें।',
  },
  verdict: { passed: 'पास', failed: 'फ़ेल', notCleaned: 'सफ़ाई नहीं हुई' },
  failureReason: {
    cracked: 'क्रैक है',
    melted: 'पिघला हुआ',
    soot_bypass: 'कालिख लीक हो रही है',
    oil_or_coolant: 'ऑयल या कूलेंट',
    loose_core: 'कोर ढीला है',
    housing_damage: 'हाउसिंग डैमेज',
    still_restricted: 'अब भी चोक है',
    other: 'अन्य',
  },
  stepState: { done: 'पूरा', current: 'मौजूदा स्टेज', stopped: 'रुक गया', upcoming: 'बाकी' },
  centre: {
    turnaround_one: 'आम तौर पर {{count}} दिन',
    turnaround_other: 'आम तौर पर {{count}} दिन',
    passRate: '{{percent}}% पास',
  },
  revision: 'वर्ज़न {{number}}',
  round: 'राउंड {{number}}',
} as const;
