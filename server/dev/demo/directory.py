"""The demo's centres, organisations and people. All of them are fictional."""

from dataclasses import dataclass

from sootline.accounts.models import OrganisationStatus


@dataclass(frozen=True)
class Person:
    name: str
    email: str
    phone: str


@dataclass(frozen=True)
class DemoCentre:
    name: str
    city: str
    address: str
    coordinates: tuple[float, float]
    manager: Person
    technician: Person
    capacity: int = 20
    # Multiplies the time that the centre's own stages take.
    duration_factor: float = 1
    is_accepting_jobs: bool = True


@dataclass(frozen=True)
class DemoOrganisation:
    name: str
    gstin: str
    address: str
    owner: Person
    status: OrganisationStatus = OrganisationStatus.APPROVED
    hours_since_registration: int = 480 * 24
    reject_reason: str = ""


CHAKAN = DemoCentre(
    name="Chakan Service Centre",
    city="Chakan, Maharashtra",
    address="Gat 312, Talegaon Road, Chakan 410501",
    coordinates=(18.76059, 73.86351),
    manager=Person("Imran Shaikh", "imran@chakan.example", "+919820055501"),
    technician=Person("Ravi Patil", "ravi@chakan.example", "+919820055502"),
    duration_factor=0.7,
)
HOSUR = DemoCentre(
    name="Hosur Filter Works",
    city="Hosur, Tamil Nadu",
    address="47 SIPCOT Phase II, Hosur 635109",
    coordinates=(12.73647, 77.83264),
    manager=Person("Lakshmi Narayanan", "lakshmi@hosur.example", "+919840055503"),
    technician=Person("Karthik Raman", "karthik@hosur.example", "+919840055504"),
)
NAVI_MUMBAI = DemoCentre(
    name="Navi Mumbai Centre",
    city="Navi Mumbai, Maharashtra",
    address="D-22, TTC Industrial Area, Turbhe 400705",
    coordinates=(19.03681, 73.01582),
    manager=Person("Sneha Naik", "sneha@navimumbai.example", "+919820055505"),
    technician=Person("Joseph D'Souza", "joseph@navimumbai.example", "+919820055506"),
    capacity=3,
    duration_factor=1.5,
)
PITHAMPUR = DemoCentre(
    name="Pithampur Diesel Care",
    city="Pithampur, Madhya Pradesh",
    address="118 Sector 3, Pithampur 454774",
    coordinates=(22.60197, 75.69649),
    manager=Person("Anil Chouhan", "anil@pithampur.example", "+919826055507"),
    technician=Person("Pooja Verma", "pooja@pithampur.example", "+919826055508"),
    is_accepting_jobs=False,
)
CENTRES = (CHAKAN, HOSUR, NAVI_MUMBAI, PITHAMPUR)

DECCAN = DemoOrganisation(
    name="Deccan Motors Pvt Ltd",
    gstin="27AAECD4821M1ZH",
    address="Plot 14, MIDC Chakan, Pune 410501",
    owner=Person("Meera Kulkarni", "service@deccanmotors.example", "+919822055511"),
)
NARMADA = DemoOrganisation(
    name="Narmada Earthmovers",
    gstin="24AAGFN5512B1ZU",
    address="208 GIDC Makarpura, Vadodara 390010",
    owner=Person("Hiren Patel", "fleet@narmadaearthmovers.example", "+919825055512"),
)
KONKAN = DemoOrganisation(
    name="Konkan Coaches",
    gstin="27AAJFK1180C1ZM",
    address="Depot 3, Ghodbunder Road, Thane 400607",
    owner=Person("Prasad Sawant", "workshop@konkancoaches.example", "+919820055513"),
)
MALWA = DemoOrganisation(
    name="मालवा परिवहन सेवा",
    gstin="23AAKFM7304P1ZY",
    address="12 ट्रांसपोर्ट नगर, इंदौर 452014",
    owner=Person("सुनील यादव", "sunil@malwaparivahan.example", "+919826055514"),
)
ORGANISATIONS = (
    DECCAN,
    NARMADA,
    KONKAN,
    MALWA,
    DemoOrganisation(
        name="Kaveri Haulage LLP",
        gstin="29AAPFK6620H1ZZ",
        address="5th Cross, Peenya Industrial Area, Bengaluru 560058",
        owner=Person("Divya Gowda", "divya@kaverihaulage.example", "+919845055515"),
        status=OrganisationStatus.PENDING,
        hours_since_registration=20,
    ),
    DemoOrganisation(
        name="Aravalli Mining Equipment",
        # The check character is wrong, so the portal flags it.
        gstin="08AAHCA3917Q1Z0",
        address="F-61, Madri Industrial Area, Udaipur 313003",
        owner=Person("Vikram Rathore", "vikram@aravallimining.example", "+919829055516"),
        status=OrganisationStatus.PENDING,
        hours_since_registration=3,
    ),
    DemoOrganisation(
        name="Coromandel Tippers",
        gstin="33AAMFC2045D1ZY",
        address="Ambattur, Chennai",
        owner=Person("Selvam Murugan", "selvam@coromandeltippers.example", "+919840055517"),
        status=OrganisationStatus.REJECTED,
        hours_since_registration=6 * 24,
        reject_reason="The billing address does not match the GST registration.",
    ),
)
