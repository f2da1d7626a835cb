import re
from collections.abc import Iterable
from dataclasses import dataclass

from anyascii import anyascii
from django.core.exceptions import ValidationError
from django.utils.translation import gettext as _

# Headings in English, Spanish and Portuguese, as `normalize_heading` leaves them.
HEADINGS_BY_FIELD = {
    "building": "building tower block cluster torre edificio bloque manzana mz privada bloco predio quadra",
    "unit": "unit apartment apt flat house lot unidad apartamento apto ap departamento depto dpto casa vivienda lote "
    "unidade",
    "full_name": "fullname nombrecompleto nombreyapellido nombreyapellidos nombresyapellidos nomecompleto",
    "name": "name firstname givenname resident nombre nombres primernombre residente nome primeironome morador",
    "middle_name": "middlename segundonombre",
    "last_name": "lastname surname familyname apellido apellidos apellidopaterno primerapellido sobrenome",
    "second_last_name": "apellidomaterno segundoapellido",
    "email": "email emailaddress mail correo correoelectronico correioeletronico",
    "mobile": "mobile mobilephone cell cellphone cel celular movil telefonocelular telefonomovil telefonecelular "
    "telemovel",
    "phone": "phone telephone tel telefono telefonofijo telefone telefonefixo fone",
    "whatsapp_username": "whatsapp whatsappusername usuariowhatsapp nombreusuariowhatsapp nomeusuariowhatsapp",
}
FIELD_BY_HEADING = {heading: field for field, headings in HEADINGS_BY_FIELD.items() for heading in headings.split()}
STOP_WORDS = {"de", "del", "do", "da", "n", "no", "nro", "num", "number", "numero", "contact", "contacto", "contato"}
RESIDENT_WORDS = {"resident", "residente", "morador"}
NAME_PART_FIELDS = ("name", "middle_name", "last_name", "second_last_name")
# An empty cell, or what people and failed lookups write in place of a value.
BLANK_CELL_PATTERN = re.compile(r"[\W_]*|#?n/[ad]|s/[nd]|none|null|no tiene|n[aã]o tem", re.IGNORECASE)


@dataclass(frozen=True)
class Header:
    headings: list[str]
    index_by_field: dict[str, int]

    @property
    def ignored_headings(self) -> list[str]:
        return [heading for heading in self.headings if heading and not get_field_name(heading)]

    def get_heading(self, field_name: str) -> str:
        """Return the file's own heading for a key of `get_values`."""
        if field_name == "name" and "full_name" in self.index_by_field:
            field_name = "full_name"
        return self.headings[self.index_by_field[field_name]]

    def get_values(self, cells: list[str]) -> dict[str, str]:
        """Return the filled `cells` by field name, with the whole name under "name"."""
        values = {
            field_name: cells[index]
            for field_name, index in self.index_by_field.items()
            if index < len(cells) and not BLANK_CELL_PATTERN.fullmatch(cells[index])
        }
        joined_name = " ".join(values.pop(field_name) for field_name in NAME_PART_FIELDS if field_name in values)
        return {"name": values.pop("full_name", joined_name), **values}


def normalize_heading(heading: str) -> str:
    """Reduce `heading` to its significant letters: "No. de Teléfono del residente" becomes "telefono"."""
    words = [word for word in re.findall(r"[a-z0-9]+", anyascii(heading).lower()) if word not in STOP_WORDS]
    return "".join(word for word in words if word not in RESIDENT_WORDS) or "".join(words)


def get_field_name(heading: str) -> str | None:
    return FIELD_BY_HEADING.get(normalize_heading(heading))


def is_header(cells: Iterable[str]) -> bool:
    field_names = {get_field_name(cell) for cell in cells if cell}
    return "unit" in field_names and ("name" in field_names or "full_name" in field_names)


def parse_header(headings: list[str]) -> Header:
    index_by_field: dict[str, int] = {}
    for index, heading in enumerate(headings):
        field_name = get_field_name(heading)
        if field_name is None:
            continue
        if field_name in index_by_field:
            raise ValidationError(
                _("The columns “%(first)s” and “%(second)s” mean the same thing. Delete or rename one of them."),
                params={"first": headings[index_by_field[field_name]], "second": heading},
            )
        index_by_field[field_name] = index
    return Header(headings, index_by_field)
