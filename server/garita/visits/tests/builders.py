from uuid import uuid4


def build_entry_body(unit, **fields):
    return {"id": str(uuid4()), "personType": "visitor", "name": "Camila Torres", "unitId": str(unit.id), **fields}


def build_pass_entry_body(guest_pass, **fields):
    return build_entry_body(guest_pass.unit, passId=str(guest_pass.id), **fields)


def build_resident_entry_body(resident, **fields):
    return build_entry_body(
        resident.unit, personType="resident", name=resident.name, residentId=str(resident.id), **fields
    )
