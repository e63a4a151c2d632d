from dataclasses import dataclass
from random import Random

from dev.demo.directory import DECCAN, KONKAN, MALWA, NARMADA, DemoOrganisation


@dataclass(frozen=True)
class Vehicle:
    organisation: DemoOrganisation
    registration: str
    make: str
    model: str
    year: int
    # Today's readings. A machine without an odometer has 0 km.
    odometer_km: int
    engine_hours: int | None
    # The second filter is a DOC, and the others are DPFs.
    serials: tuple[str, ...]


# fmt: off
SIGNA_4821 = Vehicle(DECCAN, "MH 12 QW 4821", "Tata", "Signa 4825", 2023, 171_850, 4_760,
                     ("A0014907504-21B", "5295609-0409"))
SIGNA_2204 = Vehicle(DECCAN, "MH 12 RT 2204", "Tata", "Signa 4825", 2023, 184_200, 5_120,
                     ("A0014907533-21B", "5295609-0422"))
EICHER_0937 = Vehicle(DECCAN, "MH 14 HG 0937", "Eicher", "Pro 6028", 2022, 212_400, None,
                      ("A0014907561-21B", "5295609-0417"))
BENZ_7710 = Vehicle(DECCAN, "KA 51 AF 7710", "BharatBenz", "3528C", 2024, 185_100, 5_480,
                    ("A0014907492-21B", "5295609-0388", "A0014907518-21B"))
FURIO_4410 = Vehicle(DECCAN, "22 BH 4410 C", "Mahindra", "Furio 16", 2022, 138_600, None,
                     ("MF16-220814-07",))
# Shares a serial with SIGNA_2204, so that the open job warning has an example.
LEYLAND_6605 = Vehicle(DECCAN, "MH 12 UV 6605", "Ashok Leyland", "AVTR 4220", 2023, 158_900, 4_310,
                       ("AL-F8P04412", "5295609-0422"))
JCB_5512 = Vehicle(NARMADA, "GJ 06 BT 5512", "JCB", "3DX", 2023, 0, 6_240,
                   ("320-A7741-118", "320-A7742-064"))
EXCAVATOR_17 = Vehicle(NARMADA, "EX-17", "Tata Hitachi", "ZAXIS 220LC", 2022, 0, 9_870,
                       ("YA00048211", "YA00048207", "YA00048236", "YA00048240"))
VOLVO_1180 = Vehicle(KONKAN, "MH 04 KU 1180", "Volvo", "9600", 2023, 342_700, None,
                     ("VB-23105529",))
VOLVO_1264 = Vehicle(KONKAN, "MH 04 KU 1264", "Volvo", "9600", 2023, 318_050, None,
                     ("VB-23105874",))
# fmt: on

TRUCK_MODELS = (
    ("Tata", "Signa 4825"),
    ("Tata", "Prima 5530"),
    ("Eicher", "Pro 6028"),
    ("BharatBenz", "3528C"),
    ("Ashok Leyland", "AVTR 4220"),
    ("Mahindra", "Blazo X 35"),
)
MODELS_BY_ORGANISATION = {
    DECCAN: TRUCK_MODELS,
    NARMADA: (("BharatBenz", "2828C"), ("Tata", "Signa 2823"), ("Volvo", "FMX 460")),
    KONKAN: (("Volvo", "9600"), ("Ashok Leyland", "Oyster"), ("Eicher", "Skyline Pro")),
    MALWA: TRUCK_MODELS,
}
DISTRICT_CODES = {DECCAN: "MH 12", NARMADA: "GJ 06", KONKAN: "MH 04", MALWA: "MP 09"}


def generate_vehicle(organisation: DemoOrganisation, random: Random) -> Vehicle:
    make, model = random.choice(MODELS_BY_ORGANISATION[organisation])
    series = "".join(random.choices("ABCDEFGHJKLMNPRSTUVW", k=2))
    serials = (
        f"A00149{random.randrange(10_000, 99_999)}-21B",
        f"5295609-{random.randrange(1000, 9999)}",
    )
    return Vehicle(
        organisation=organisation,
        registration=f"{DISTRICT_CODES[organisation]} {series} {random.randrange(1, 9999):04}",
        make=make,
        model=model,
        year=random.randint(2021, 2024),
        odometer_km=random.randrange(150_000, 320_000, 50),
        engine_hours=None,
        serials=serials[: random.choice((1, 1, 2))],
    )
