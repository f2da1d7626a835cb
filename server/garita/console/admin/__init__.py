from garita.console.admin import calls, complexes, locations, parcels, passes, residents, staff, visits

__all__ = ["calls", "complexes", "locations", "parcels", "passes", "residents", "staff", "visits"]
