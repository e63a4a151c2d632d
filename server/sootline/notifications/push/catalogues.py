"""Push text by language. It follows the wording of the phone app's `updates` namespace."""

from dataclasses import dataclass

from sootline.notifications.models import Language
from sootline.notifications.models import NotificationKind as Kind


@dataclass(frozen=True, kw_only=True)
class Catalogue:
    body_templates: dict[str, str]
    photo_comment_template: str
    weekday_names: tuple[str, ...]
    month_names: tuple[str, ...]


ENGLISH_BODY_TEMPLATES: dict[str, str] = {
    Kind.JOB_APPROVED: "Approved. Choose a centre for it.",
    Kind.JOB_REJECTED: "Not approved. Correct it and submit it again. {reason}",
    Kind.JOB_RESUBMITTED: "Sent for approval again.",
    Kind.JOB_CENTRE_SELECTED: "{organisation_name} sent this job to {centre_name}.",
    Kind.JOB_TRANSFERRED: "Transferred from {former_centre_name} to {centre_name}. {reason}",
    Kind.JOB_RETURNED: "The centre cannot take this job. Choose another centre. {reason}",
    Kind.JOB_ACCEPTED: "Accepted by {centre_name}.",
    Kind.JOB_LOGISTICS: "On the way to {centre_name}.",
    Kind.JOB_PROCESSING: "Cleaning has started.",
    Kind.JOB_QUALITY_CHECK: "Cleaning is done and the quality check has started.",
    Kind.JOB_REWORK: "Sent back for another cleaning.",
    Kind.JOB_DELIVERY: "Checked and on the way back.",
    Kind.JOB_DELIVERY_WITH_FAILURE: "On the way back. Failed the quality check: {failed_serials}.",
    Kind.JOB_DELIVERED: "Delivered. The report is ready.",
    Kind.JOB_DISPUTED: "{organisation_name} raised an issue. {reason}",
    Kind.JOB_DISPUTE_DECLINED: "The issue was declined. {reason}",
    Kind.JOB_CLOSED: "The ticket is closed.",
    Kind.JOB_CANCELLED: "Cancelled. {reason}",
    Kind.JOB_COMMENTED: "{author_name}: {comment_text}",
    Kind.JOB_PROMISED_DATE_CHANGED: "Now expected back by {promised_date}. {reason}",
    Kind.APPROVAL_REMINDER: "Waiting for approval for more than a day.",
    Kind.ACCEPTANCE_REMINDER: "{organisation_name} has waited more than a day for an answer.",
    Kind.OVERDUE_REMINDER: "Overdue. It was promised for {promised_date}.",
    Kind.CLOSURE_REMINDER: "Check the results, then close the ticket.",
    Kind.ORGANISATION_APPROVED: "Your company is approved. You can send jobs now.",
    Kind.ORGANISATION_REJECTED: "Your company was not approved. {reason}",
}

HINDI_BODY_TEMPLATES: dict[str, str] = {
    Kind.JOB_APPROVED: "मंज़ूर हो गया। इसके लिए सेंटर चुनें।",
    Kind.JOB_REJECTED: "मंज़ूर नहीं हुआ। इसे सुधारकर फिर भेजें। {reason}",
    Kind.JOB_RESUBMITTED: "फिर मंज़ूरी के लिए भेजा गया।",
    Kind.JOB_CENTRE_SELECTED: "{organisation_name} ने यह जॉब {centre_name} को भेजा।",
    Kind.JOB_TRANSFERRED: "{former_centre_name} से {centre_name} को ट्रांसफ़र हुआ। {reason}",
    Kind.JOB_RETURNED: "सेंटर यह जॉब नहीं ले सकता। दूसरा सेंटर चुनें। {reason}",
    Kind.JOB_ACCEPTED: "{centre_name} ने स्वीकार किया।",
    Kind.JOB_LOGISTICS: "फ़िल्टर {centre_name} जा रहे हैं।",
    Kind.JOB_PROCESSING: "सफ़ाई शुरू हो गई है।",
    Kind.JOB_QUALITY_CHECK: "सफ़ाई हो गई और क्वालिटी चेक शुरू हो गया है।",
    Kind.JOB_REWORK: "दोबारा सफ़ाई के लिए भेजा गया।",
    Kind.JOB_DELIVERY: "चेक हो गया। फ़िल्टर वापस आ रहे हैं।",
    Kind.JOB_DELIVERY_WITH_FAILURE: "फ़िल्टर वापस आ रहे हैं। क्वालिटी चेक में फ़ेल: {failed_serials}",
    Kind.JOB_DELIVERED: "डिलीवर हो गया। रिपोर्ट तैयार है।",
    Kind.JOB_DISPUTED: "{organisation_name} ने शिकायत की है। {reason}",
    Kind.JOB_DISPUTE_DECLINED: "शिकायत खारिज हो गई। {reason}",
    Kind.JOB_CLOSED: "टिकट बंद हो गया है।",
    Kind.JOB_CANCELLED: "रद्द हो गया। {reason}",
    Kind.JOB_COMMENTED: "{author_name}: {comment_text}",
    Kind.JOB_PROMISED_DATE_CHANGED: "अब वापसी {promised_date} तक होगी। {reason}",
    Kind.APPROVAL_REMINDER: "एक दिन से ज़्यादा समय से मंज़ूरी का इंतज़ार है।",
    Kind.ACCEPTANCE_REMINDER: "{organisation_name} को एक दिन से ज़्यादा समय से जवाब का इंतज़ार है।",
    Kind.OVERDUE_REMINDER: "देरी हो गई है। वापसी की तारीख {promised_date} थी।",
    Kind.CLOSURE_REMINDER: "नतीजे देखें, फिर टिकट बंद करें।",
    Kind.ORGANISATION_APPROVED: "आपकी कंपनी मंज़ूर हो गई है। अब आप जॉब भेज सकते हैं।",
    Kind.ORGANISATION_REJECTED: "आपकी कंपनी मंज़ूर नहीं हुई। {reason}",
}

CATALOGUES: dict[str, Catalogue] = {
    Language.ENGLISH: Catalogue(
        body_templates=ENGLISH_BODY_TEMPLATES,
        photo_comment_template="{author_name} sent a photo.",
        weekday_names=("Mon", "Tue", "Wed", "Thu", "Fri", "Sat", "Sun"),
        month_names=(
            *("Jan", "Feb", "Mar", "Apr", "May", "Jun"),
            *("Jul", "Aug", "Sep", "Oct", "Nov", "Dec"),
        ),
    ),
    Language.HINDI: Catalogue(
        body_templates=HINDI_BODY_TEMPLATES,
        photo_comment_template="{author_name} ने फ़ोटो भेजी।",
        weekday_names=("सोम", "मंगल", "बुध", "गुरु", "शुक्र", "शनि", "रवि"),
        month_names=(
            *("जनवरी", "फ़रवरी", "मार्च", "अप्रैल", "मई", "जून"),
            *("जुलाई", "अगस्त", "सितंबर", "अक्टूबर", "नवंबर", "दिसंबर"),
        ),
    ),
}
