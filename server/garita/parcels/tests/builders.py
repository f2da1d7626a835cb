from uuid import uuid4


def build_recipient_fields(resident):
    return {"unitId": str(resident.unit_id), "residentId": str(resident.id)}


def build_intake_body(resident, **overrides):
    return {
        "id": str(uuid4()),
        **build_recipient_fields(resident),
        "courier": "Amazon",
        "tracking": "TBA300412978",
        "courierPasswordUsed": False,
        "count": 1,
        **overrides,
    }


def build_reassign_body(resident, **overrides):
    return {**build_recipient_fields(resident), "reason": "Wrong tower on the label", **overrides}
