from garita.complexes.models.complex import Complex, Gate
from garita.complexes.models.resident import Resident, Unit

__all__ = ["Complex", "Gate", "Resident", "Unit"]
