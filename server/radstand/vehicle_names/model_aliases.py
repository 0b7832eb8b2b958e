"""Other names of the catalog's models, by the make's name."""

# Each pattern is searched in the space-separated words; its template gives a catalog model.
DESIGNATION_PATTERNS = {
    "Audi": [
        (r"^RS ?E ?TRON", "e-tron GT"),
        (r"^S?Q([46])\b", r"Q\1 e-tron"),
        (r"^S?Q8 .*\bE ?TRON", "Q8 e-tron"),
    ],
    "BMW": [
        (r"^(?:M ?)?([1-8])\d\d(?!\d)", r"\1er"),
        (r"^(?:SERI[EA] |ACTIVE ?HYBRID ?)?([1-8])M?\b", r"\1er"),
        (r"^X ?([1-7]) ?M ?(?:\d\d[DEI]?\b|SPORT|PAKET)", r"X\1"),
    ],
    "Mercedes-Benz": [
        (r"^(?:AMG |MAYBACH )?([ABCEGRSTVX]) ?\d\d0?(?!\d)", r"\1-Klasse"),
        (r"^(?:CLASS?E |KLASA )?([ABCEGMRSVX])\b(?! \d{3}| VITO| SPRINTER| CITAN)", r"\1-Klasse"),
        (r"^[2-5]\d0 ?[CT]?E\b(?! \d{3})", "E-Klasse"),
        (r"^\d{3} ?SE[CL]?\b", "S-Klasse"),
        (r"^\d{3} ?(SLK?|CLK?)\b", r"\1"),
        (r"^(?:AMG )?GT", "AMG GT"),
        (r"^AMG (SL|GL|CL)(?![A-Z])", r"\1"),
    ],
    "Mazda": [(r"^([2356])ER\b", r"\1")],
    "Mini": [(r"\b(COUNTRYMAN|CLUBMAN|PACEMAN|ACEMAN|CABRIO)", r"\1")],
    "Porsche": [(r"\b(BOXSTER|CAYMAN)\b", r"\1")],
    "Tesla": [(r"^(?:MODELL? ?|M)?([3SXY])(?![A-Z])", r"Model \1")],
    "VW": [(r"SPORTSVAN", "Golf Sportsvan")],
}

# The model that is meant by the make's name alone.
DEFAULT_MODELS = {"Mini": "Cooper", "Smart": "Fortwo"}

MODEL_ALIASES = {
    "Abarth": {"500": ["500C"], "595": ["595C"], "695": ["695C"], "124 Spider": ["124"]},
    "Audi": {"TT": ["TTS", "TTRS"]},
    "BMW": {"1er": ["Einser"], "3er": ["Dreier"], "5er": ["Fünfer"]},
    "Chrysler": {"300C": ["300"]},
    "Citroën": {
        "C3": ["eC3"],
        "C3 Aircross": ["eC3 Aircross"],
        "C4": ["eC4"],
        "C4 X": ["eC4 X"],
        "C4 Picasso": ["C4 Grand Picasso"],
        "C4 SpaceTourer": ["C4 Grand SpaceTourer"],
    },
    "Fiat": {
        "500": ["500C", "500S"],
        "500e": ["500 Elektro", "500 BEV"],
        "600": ["600e"],
        "124 Spider": ["124"],
    },
    "Ford": {
        "C-Max": ["Focus C-Max"],
        "Mustang Mach-E": ["Mach-E"],
        "Ka": ["StreetKa"],
        "Transit Custom": ["Nugget"],
    },
    "Hyundai": {"Kona": ["Kauai"]},
    "Jaguar": {"XF": ["XFR"], "XJ": ["XJR", "XJL"], "XK": ["XKR"]},
    "Kia": {"Picanto": ["Morning"]},
    "Lada": {"Niva": ["Taiga", "4x4"]},
    "Land Rover": {
        "Range Rover Evoque": ["Evoque"],
        "Range Rover Sport": ["Sport"],
        "Range Rover Velar": ["Velar"],
    },
    "Mazda": {"MX-5": ["Miata"]},
    "Mercedes-Benz": {"M-Klasse": ["ML"]},
    "MG": {"HS": ["EHS"]},
    "Mini": {
        "Cabrio": ["Convertible"],
        "Cooper": ["Hatch", "Cooper S"],
        "John Cooper Works": ["JCW"],
    },
    "Mitsubishi": {"ASX": ["Outlander Sport"]},
    "Nissan": {"NV200": ["Evalia", "eNV200"]},
    "Peugeot": {"208": ["e208"], "308": ["e308"], "2008": ["e2008"], "3008": ["e3008"]},
    "Porsche": {"911": ["Carrera", "Targa", "GT2", "GT3"]},
    "Renault": {"4": ["R4"], "5": ["R5"], "Scénic": ["Mégane Scénic"]},
    "Smart": {"Fortwo": ["City-Coupé", "For2"], "Forfour": ["For4"]},
    "Suzuki": {"S-Cross": ["SX4 S-Cross"]},
    "VW": {
        "CC": ["Passat CC"],
        "Golf Plus": ["Golf 5 Plus", "Golf V Plus", "Golf 6 Plus", "Golf VI Plus"],
        "Käfer": ["Kaefer"],
        "Transporter": ["Bulli", "Bus"],
        "up!": ["eUp", "Take up", "Move up", "High up", "Cross up", "Eco up"],
    },
}

# A chassis code or trim gives the model only if the words after it name none: "E46" is a 3er,
# and "E46 M3" an M3.
MODEL_CODES = {
    "BMW": {
        "1er": "E81 E82 E87 E88 F20 F21 F40 F70",
        "2er": "F22 F23 F44 F45 F46 G42 U06 ACTIVETOURER GRANTOURER",
        "3er": "E30 E36 E46 E90 E91 E92 E93 F30 F31 F34 G20 G21",
        "4er": "F32 F33 F36 G22 G23 G26",
        "5er": "E34 E39 E60 E61 F07 F10 F11 G30 G31 G60 G61",
        "6er": "E63 E64 F06 F12 F13 G32",
        "7er": "E38 E65 E66 F01 F02 G11 G12 G70",
        "8er": "E31 G14 G15 G16",
        "X1": "E84 F48 U11",
        "X2": "F39 U10",
        "X3": "E83 F25 G01 G45",
        "X4": "F26 G02",
        "X5": "E53 E70 F15 G05",
        "X6": "E71 F16 G06",
        "X7": "G07",
        "Z4": "E85 E86 E89 G29",
    },
    "Dacia": {"Sandero": "STEPWAY"},
    "Ford": {"Transit Custom": "CUSTOM"},
    "Land Rover": {"Range Rover": "VOGUE"},
    "Mercedes-Benz": {
        "A-Klasse": "W168 W169 W176 W177",
        "B-Klasse": "W245 W246 W247",
        "C-Klasse": "W202 W203 W204 W205 W206 S202 S203 S204 S205 S206 C204 C205 A205",
        "E-Klasse": "W124 W210 W211 W212 W213 W214 S210 S211 S212 S213 S214 C207 A207 C238 A238",
        "M-Klasse": "W163 W164 W166",
        "S-Klasse": "W140 W220 W221 W222 W223",
        "SL": "R129 R230 R231",
        "SLK": "R170 R171 R172",
        "V-Klasse": "W447",
    },
    "Mini": {
        "Cooper": "R50 R53 R56 F55 F56 3TURER 5TURER",
        "Clubman": "R55 F54",
        "Countryman": "R60 F60",
    },
    "Porsche": {"911": "964 993 996 997 991 992", "Boxster": "986 987 981"},
    "Smart": {"Fortwo": "450 451 453", "Forfour": "454"},
    "VW": {"Golf": "GTI GTD", "Transporter": "KOMBI"},
}
