// Package catalog holds the specializations, services and brands, which only migrations change.
package catalog

import (
	"github.com/lib/pq"
	"gorm.io/gorm"

	"coachline.app/backend/api"
	"coachline.app/backend/internal/apperror"
	"coachline.app/backend/internal/database"
	"coachline.app/backend/internal/textsearch"
)

// Kind is the name of a catalog, of its table and of the API field that holds its keys.
type Kind string

// The values of Kind.
const (
	Specializations Kind = "specializations"
	Services        Kind = "services"
	Brands          Kind = "brands"
)

// Catalog is an immutable copy of the three catalogs.
type Catalog struct {
	Specializations []api.CatalogItem
	Services        []api.CatalogItem
	Brands          []api.Brand

	namesByKey     map[Kind]map[string][]string
	brandByNameKey map[string]api.Brand
}

// Load reads the catalogs from db.
func Load(db *gorm.DB) (*Catalog, error) {
	c := &Catalog{
		namesByKey:     map[Kind]map[string][]string{Specializations: {}, Services: {}, Brands: {}},
		brandByNameKey: map[string]api.Brand{},
	}
	var err error
	if c.Specializations, err = c.loadItems(db, Specializations); err != nil {
		return nil, err
	}
	if c.Services, err = c.loadItems(db, Services); err != nil {
		return nil, err
	}
	return c, c.loadBrands(db)
}

// ResolveBrand returns the brand whose name or alias equals makeName, ignoring case,
// accents and punctuation.
func (c *Catalog) ResolveBrand(makeName string) (api.Brand, bool) {
	brand, isFound := c.brandByNameKey[textsearch.BuildKey(makeName)]
	return brand, isFound
}

// ListNames returns every label, name and alias of keys. An unknown key is a field error.
func (c *Catalog) ListNames(kind Kind, keys []string) ([]string, error) {
	var allNames []string
	for _, key := range keys {
		names, isFound := c.namesByKey[kind][key]
		if !isFound {
			return nil, apperror.NewFieldError(string(kind), "invalid")
		}
		allNames = append(allNames, names...)
	}
	return allNames, nil
}

func (c *Catalog) loadItems(db *gorm.DB, kind Kind) ([]api.CatalogItem, error) {
	type itemRow struct {
		Key    string
		Labels api.Labels `gorm:"serializer:json"`
	}
	rows, err := database.FindAll[itemRow](db.Table(string(kind)).Order("key"), string(kind))
	for _, row := range rows {
		c.namesByKey[kind][row.Key] = []string{row.Labels.En, row.Labels.Nl, row.Labels.Fr, row.Labels.De}
	}
	return database.MapRows(rows, func(row itemRow) api.CatalogItem { return api.CatalogItem(row) }), err
}

func (c *Catalog) loadBrands(db *gorm.DB) error {
	type brandRow struct {
		Key     string
		Name    string
		Aliases pq.StringArray `gorm:"type:text[]"`
	}
	rows, err := database.FindAll[brandRow](db.Table(string(Brands)).Order("key"), string(Brands))
	for _, row := range rows {
		brand := api.Brand{Key: row.Key, Name: row.Name, Aliases: row.Aliases}
		names := append([]string{row.Name}, row.Aliases...)
		c.Brands = append(c.Brands, brand)
		c.namesByKey[Brands][row.Key] = names
		for _, name := range names {
			c.brandByNameKey[textsearch.BuildKey(name)] = brand
		}
	}
	return err
}
